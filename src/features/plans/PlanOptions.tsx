import { View } from 'react-native';

import type { Tier } from '../../api/generated';
import { Badge, Text, Touchable } from '../../components';
import { TIER_LABELS } from '../../formatting/labels';
import { useServices } from '../../services';
import type { Plan, PlanId } from '../../services/billing/types';
import { createThemedStyles, SPACING } from '../../theme';

interface PlanOptionsProps {
  plans: Plan[];
  currentTier: Tier;
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanOptions({
  plans,
  currentTier,
  selectedPlanId,
  onSelect,
}: PlanOptionsProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {plans.map(({ id, displayPrice }) => {
        const isSelected = id === selectedPlanId;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.playFeedback('selection');
              onSelect(id);
            }}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text variant="heading" color={color}>
              {TIER_LABELS[id]}
            </Text>
            {id === currentTier && <Badge label="Yours" />}
            <Text color={color} style={styles.price}>
              {displayPrice} a month
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.text },
  price: { marginLeft: 'auto' },
}));

import { View } from 'react-native';

import type { Catalog, Tier, TierLimits } from '../../api/generated';
import { Highlight, Text } from '../../components';
import { TIER_LABELS } from '../../formatting/labels';
import { formatDuration, formatNumber } from '../../formatting/text';
import { createThemedStyles, SPACING, useSizeClass } from '../../theme';

interface Feature {
  name: string;
  formatValue: (limits: TierLimits, catalog: Catalog) => string;
}

// Three columns of figures fit a 320 dp screen up to this font scale.
const MAX_FONT_SCALE = 1.3;

function formatLongestDuration(limits: TierLimits, catalog: Catalog): string {
  const durationsSeconds = catalog.lengthLimits
    .filter(({ lengthOption }) => limits.lengthOptions.includes(lengthOption))
    .map(({ maxDurationSeconds }) => maxDurationSeconds);
  return formatDuration(Math.max(...durationsSeconds) * 1000);
}

const FEATURES: Feature[] = [
  {
    name: 'Songs a day',
    formatValue: limits => formatNumber(limits.dailyGenerationCount),
  },
  { name: 'Longest song', formatValue: formatLongestDuration },
  {
    name: 'Characters of notes',
    formatValue: limits => formatNumber(limits.maxNotesLength),
  },
  {
    name: 'FLAC and WAV stems',
    formatValue: limits => (limits.hasStems ? 'Yes' : 'No'),
  },
];

function FeatureRow({
  feature,
  catalog,
}: {
  feature: Feature;
  catalog: Catalog;
}) {
  const styles = useStyles();
  const cells = catalog.tiers.map(({ tier, limits }) => ({
    tier,
    value: feature.formatValue(limits, catalog),
  }));
  const spokenCells = cells.map(
    ({ tier, value }) => `${TIER_LABELS[tier]} ${value}`,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${feature.name}: ${spokenCells.join(', ')}`}
      style={styles.row}
    >
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.nameCell}
      >
        {feature.name}
      </Text>
      {cells.map(({ tier, value }) => (
        <View key={tier} style={styles[tier]}>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

interface TierTableProps {
  catalog: Catalog;
  highlightedTier: Tier;
}

export function TierTable({ catalog, highlightedTier }: TierTableProps) {
  const styles = useStyles();
  const { isNarrow } = useSizeClass();
  return (
    <View style={styles.table}>
      <View style={styles.row}>
        <View style={styles.nameCell} />
        {catalog.tiers.map(({ tier }) => {
          const Label = tier === highlightedTier ? Highlight : Text;
          return (
            <View key={tier} style={styles[tier]}>
              <Label
                variant={isNarrow ? 'body' : 'heading'}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {TIER_LABELS[tier]}
              </Label>
            </View>
          );
        })}
      </View>
      {FEATURES.map(feature => (
        <FeatureRow key={feature.name} feature={feature} catalog={catalog} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  nameCell: { flex: 29 },
  free: { flex: 20, alignItems: 'center' },
  plus: { flex: 22, alignItems: 'center' },
  pro: { flex: 29, alignItems: 'center' },
}));

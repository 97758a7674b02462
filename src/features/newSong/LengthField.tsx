import type { Catalog, LengthOption, TierLimits } from '../../api/generated';
import { Chip, ChipGroup, FieldMessage, FieldRow } from '../../components';
import { LENGTH_LABELS, TIER_LABELS } from '../../formatting/labels';
import { formatDuration } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { findLowestTier } from './draftRules';
import { editDraft } from './draftSlice';

interface LengthFieldProps {
  selectedLength: LengthOption;
  limits: TierLimits;
  catalog: Catalog;
  doAllFactsFit: boolean;
}

export function LengthField({
  selectedLength,
  limits,
  catalog,
  doAllFactsFit,
}: LengthFieldProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const selectedLimit = catalog.lengthLimits.find(
    ({ lengthOption }) => lengthOption === selectedLength,
  );
  const durationHint =
    selectedLimit &&
    `Up to ${formatDuration(selectedLimit.maxDurationSeconds * 1000)}.`;

  function renderChip(lengthOption: LengthOption) {
    const isLocked = !limits.lengthOptions.includes(lengthOption);
    const requiredTier = findLowestTier(catalog, ({ lengthOptions }) =>
      lengthOptions.includes(lengthOption),
    );
    return (
      <Chip
        key={lengthOption}
        label={LENGTH_LABELS[lengthOption]}
        badge={isLocked && requiredTier ? TIER_LABELS[requiredTier] : undefined}
        isSelected={lengthOption === selectedLength}
        onPress={() =>
          isLocked
            ? navigation.navigate('Plans')
            : dispatch(editDraft({ lengthOption }))
        }
      />
    );
  }

  return (
    <FieldRow label="Length">
      <ChipGroup label="Length">
        {catalog.lengthLimits.map(({ lengthOption }) =>
          renderChip(lengthOption),
        )}
      </ChipGroup>
      <FieldMessage
        hint={
          doAllFactsFit
            ? `${durationHint} Your notes should all fit.`
            : durationHint
        }
      />
    </FieldRow>
  );
}

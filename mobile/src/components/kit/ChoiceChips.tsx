import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, targetSizes } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ChoiceChipsProps<Value extends string> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A choice of one from a few. The chips wrap when the text is large. */
export function ChoiceChips<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} gap="sm" isWrapping>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[layout.centered, styles.chip, isSelected && styles.selectedChip]}
          >
            {isSelected && <Icon name="check" size={18} color="gold" />}
            <AppText variant="label" color={isSelected ? 'gold' : 'quietText'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xs,
    minHeight: targetSizes.regular,
    paddingHorizontal: spacing.sm,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  selectedChip: { backgroundColor: colors.raised, borderColor: colors.gold },
});

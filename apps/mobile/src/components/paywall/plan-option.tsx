import { formatMoney, type Plan, type PlanId } from '@spinetick/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/flex';
import { CheckIndicator } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export const PLAN_NAMES: Record<PlanId, string> = { weekly: 'Weekly', yearly: 'Yearly' };

const WEEKS_PER_YEAR = 52;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const { accent, line } = useColors();
  const price = formatMoney(plan.price, plan.currency);
  const weeklyPrice = formatMoney(plan.price / WEEKS_PER_YEAR, plan.currency);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${PLAN_NAMES[plan.id]}, ${price}`}
      onPress={() => onSelect(plan.id)}
      style={[styles.option, { borderColor: isSelected ? accent : line }]}
    >
      <CheckIndicator checked={isSelected} />
      <Column fill>
        <Text variant="bodyStrong">{PLAN_NAMES[plan.id]}</Text>
        <Text variant="caption" color="muted">
          {plan.id === 'yearly' ? `${weeklyPrice} a week` : 'Cancel any time'}
        </Text>
      </Column>
      <Text variant="heading">{price}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
});

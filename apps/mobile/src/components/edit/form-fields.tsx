import {
  type ComicFields,
  type ComicFormValues,
  type Feature,
  FEATURE_NAMES,
  FEATURES,
} from '@spinetick/core';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { FieldError, TextField, type TextFieldProps } from '@/components/ui/text-field';

interface ControlProps {
  control: Control<ComicFormValues, unknown, ComicFields>;
}

interface FormTextFieldProps extends ControlProps, TextFieldProps {
  name: Exclude<keyof ComicFormValues, 'features'>;
}

export function FormTextField({ control, name, ...props }: FormTextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      autoCorrect={false}
      {...props}
    />
  );
}

/** Checking one edition unchecks the other. */
const OPPOSITE_FEATURES: Partial<Record<Feature, Feature>> = {
  newsstand: 'direct',
  direct: 'newsstand',
};

function toggleFeature(features: Feature[], feature: Feature): Feature[] {
  if (features.includes(feature)) return features.filter((other) => other !== feature);
  return [...features.filter((other) => other !== OPPOSITE_FEATURES[feature]), feature];
}

export function FeaturesField({ control }: ControlProps): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'features' });

  return (
    <Column role="group" aria-label="Features">
      <Text variant="detailStrong">Features</Text>
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {FEATURES.map((feature) => (
          <Chip
            key={feature}
            role="checkbox"
            label={FEATURE_NAMES[feature]}
            isChecked={value.includes(feature)}
            onPress={() => onChange(toggleFeature(value, feature))}
          />
        ))}
      </Row>
      <FieldError message={error?.message} />
    </Column>
  );
}

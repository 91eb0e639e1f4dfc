import { zodResolver } from '@hookform/resolvers/zod';
import {
  applyEdits,
  createComicFormSchema,
  getComicFormValues,
  hasTypedValue,
} from '@spinetick/core';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import type { ComicProps } from '@/components/comic/done-comic-loader';
import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/dialog';
import { Column, Row } from '@/components/ui/flex';
import { Header } from '@/components/ui/header';
import { Section } from '@/components/ui/panel';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { updateDoneComic } from '@/data/comics/comic-repository';
import { navigateBack } from '@/lib/navigation';

import { FeaturesField, FormTextField } from './form-fields';

/** Two fields share a line while each gets this width, at the default text size. */
const MIN_FIELD_WIDTH = 130;

export function EditScreen({ comic }: ComicProps): ReactNode {
  const navigation = useNavigation();
  const pairedFieldStyle = {
    flexGrow: 1,
    flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale,
  };
  const {
    control,
    handleSubmit,
    formState: { dirtyFields, isDirty, isSubmitSuccessful },
  } = useForm({
    defaultValues: getComicFormValues(comic),
    resolver: zodResolver(createComicFormSchema(comic)),
    mode: 'onTouched',
  });

  // Only changed fields are saved, because a re-estimate may have updated the others meanwhile.
  const saveEdits = handleSubmit((fields) => {
    const edits = Object.fromEntries(
      Object.entries(fields).filter(([name]) => name in dirtyFields),
    );
    return updateDoneComic(comic.id, (storedComic) => applyEdits(storedComic, edits));
  });

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => {
    confirmAction('Discard your changes?', 'They haven’t been saved.', {
      label: 'Discard',
      tone: 'destructive',
      onPress: () => navigation.dispatch(data.action),
    });
  });

  // Leaving in an effect lets the render that turns off the guard above happen first.
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);

  return (
    <Screen title="Edit fields">
      <Header title="Edit fields" exitLabel="Cancel">
        <Button label="Save" size="small" onPress={saveEdits} />
      </Header>
      <ScreenBody hasInputs>
        <Section title="Identity">
          <FormTextField control={control} name="series" label="Series" autoCapitalize="words" />
          <Row wrap gap="md" align="flex-start">
            <Column style={pairedFieldStyle}>
              <FormTextField
                control={control}
                name="issueNumber"
                label="Issue"
                keyboardType="numbers-and-punctuation"
              />
            </Column>
            <Column style={pairedFieldStyle}>
              <FormTextField
                control={control}
                name="coverDate"
                label="Cover date"
                placeholder="Jan 1964"
              />
            </Column>
          </Row>
          <FormTextField
            control={control}
            name="publisher"
            label="Publisher"
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="title"
            label="Story title"
            placeholder="Optional"
          />
          <FormTextField control={control} name="variant" label="Variant" placeholder="Optional" />
          <FormTextField
            control={control}
            name="characters"
            label="Characters"
            hint="Put commas between names."
            autoCapitalize="words"
          />
          <FeaturesField control={control} />
        </Section>
        <Section title="Grade and value">
          <FormTextField
            control={control}
            name="grade"
            label="Grade"
            inputMode="decimal"
            hint={`0.5 to 10. ${hasTypedValue(comic) ? 'The value you entered stays.' : 'The value follows it, unless you type your own.'}`}
          />
          <Row wrap gap="md" align="flex-start">
            <Column style={pairedFieldStyle}>
              <FormTextField
                control={control}
                name="valueLow"
                label={`Low value (${comic.currency})`}
                inputMode="decimal"
              />
            </Column>
            <Column style={pairedFieldStyle}>
              <FormTextField
                control={control}
                name="valueHigh"
                label={`High value (${comic.currency})`}
                inputMode="decimal"
              />
            </Column>
          </Row>
        </Section>
      </ScreenBody>
    </Screen>
  );
}

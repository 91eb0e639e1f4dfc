import { ESTIMATE_DISCLAIMER } from '@spinetick/core';
import { format } from 'date-fns/format';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { replaceWithScanner } from '@/components/scan/open-scanner';
import { Column, Row } from '@/components/ui/flex';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/panel';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useNavigationKind } from '@/hooks/use-window-layout';

import { ChecksSection } from './checks-section';
import { ComicActions } from './comic-actions';
import { ComicFacts } from './comic-facts';
import { ComicPhoto } from './comic-photo';
import { DefectList } from './defect-list';
import type { ComicProps } from './done-comic-loader';
import { GradeExplanation } from './grade-explanation';
import { IdentityHeading, IdentityTags } from './identity-summary';
import { OriginalityNotice, OriginalityQuestion } from './originality';
import { IdentityWarning, OtherCopiesNotice, ValueNotice } from './result-notices';
import { RunnersUp } from './runners-up';
import { ValueBlock } from './value-block';
import { ValueByGrade } from './value-by-grade';

const MAX_RESULT_WIDTH = 1120;

/** Below this width, at the default text size, the identity wraps under the photo. */
const MIN_IDENTITY_WIDTH = 150;

/** In a narrower window, the tags do not fit beside the photo. */
const MIN_TAGS_WINDOW_WIDTH = 375;

/** The grade and the value, with what the user can do about them. */
function Appraisal({ comic }: ComicProps): ReactNode {
  return (
    <>
      <IdentityWarning comic={comic} />
      <ValueBlock comic={comic} />
      <ValueNotice comic={comic} />
      <OriginalityQuestion comic={comic} />
      <ComicActions comic={comic} />
      <RunnersUp comic={comic} />
      <OtherCopiesNotice comic={comic} />
      <ComicFacts comic={comic} />
    </>
  );
}

function Evidence({ comic }: ComicProps): ReactNode {
  return (
    <>
      <ValueByGrade comic={comic} />
      <ChecksSection comic={comic} />
      <OriginalityNotice comic={comic} />
      <Text variant="caption" color="muted">
        {`Estimated on ${format(comic.estimatedAt, 'd MMMM yyyy')}. ${ESTIMATE_DISCLAIMER}`}
      </Text>
    </>
  );
}

function OneColumnResult({ comic }: ComicProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = MIN_IDENTITY_WIDTH * fontScale;
  const areTagsBesidePhoto = width >= MIN_TAGS_WINDOW_WIDTH * fontScale;
  const hasDefects = Boolean(comic.details?.defects.length);

  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <ComicPhoto comic={comic} style={styles.photo} />
        <Column gap="sm" style={[styles.besidePhoto, { flexBasis }]}>
          <IdentityHeading comic={comic} variant="figure" />
          {areTagsBesidePhoto && <IdentityTags comic={comic} />}
        </Column>
      </Row>
      {!areTagsBesidePhoto && <IdentityTags comic={comic} />}
      <Appraisal comic={comic} />
      <Section title="Condition">
        {hasDefects && (
          <Row wrap gap="md" align="flex-start">
            <ComicPhoto comic={comic} hasPins style={styles.photo} />
            <View style={[styles.besidePhoto, { flexBasis }]}>
              <DefectList comic={comic} />
            </View>
          </Row>
        )}
        <GradeExplanation comic={comic} />
      </Section>
      <Evidence comic={comic} />
    </>
  );
}

function TwoColumnResult({ comic }: ComicProps): ReactNode {
  return (
    <Row gap="xl" align="flex-start">
      <Column gap="lg" style={styles.photoColumn}>
        <ComicPhoto comic={comic} hasPins />
        <Section title="Condition">
          <DefectList comic={comic} />
          <GradeExplanation comic={comic} />
        </Section>
      </Column>
      <Column fill gap="lg">
        <IdentityHeading comic={comic} variant="display" />
        <IdentityTags comic={comic} />
        <Appraisal comic={comic} />
        <Evidence comic={comic} />
      </Column>
    </Row>
  );
}

export function ResultScreen({ comic }: ComicProps): ReactNode {
  const isWide = useNavigationKind() !== 'bar';
  return (
    <Screen title="Result">
      <Header title="Result">
        <IconButton label="Scan another" icon={ScanLine} onPress={replaceWithScanner} />
      </Header>
      <ScreenBody maxWidth={MAX_RESULT_WIDTH}>
        {isWide ? <TwoColumnResult comic={comic} /> : <OneColumnResult comic={comic} />}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '36%', maxWidth: 220 },

  besidePhoto: { flexGrow: 1, flexShrink: 1 },
  photoColumn: { width: '38%' },
});

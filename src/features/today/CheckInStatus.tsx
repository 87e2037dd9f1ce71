import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StrainBandBadge } from '@/components/StrainBandBadge';
import { STRAIN_BAND_LABELS } from '@/content/dimensions';
import type { CheckIn } from '@/domain/checkIn';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Caption, Heading, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export function CheckInPrompt({ hasDraft }: { hasDraft: boolean }): ReactNode {
  const navigation = useNavigation();

  return (
    <Card gap="lg">
      <Column gap="xxs">
        <Heading variant="heading">How are you today?</Heading>
        <Caption>
          {hasDraft ? 'What you entered is still here.' : 'Five questions, about two minutes.'}
        </Caption>
      </Column>
      <Button
        label={hasDraft ? 'Continue check-in' : 'Check in'}
        onPress={() => navigation.navigate('CheckIn')}
      />
    </Card>
  );
}

export function CheckInSummary({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { localDate, strain, band } = checkIn;

  return (
    <View style={styles.summary}>
      <Touchable
        label={`Today's strain is ${strain}, ${STRAIN_BAND_LABELS[band]}`}
        onPress={() => navigation.navigate('CheckInResult', { localDate, hasDateChanged: false })}
        style={styles.score}
      >
        <Row>
          <Text variant="title">{strain}</Text>
          {!isLargeText && <StrainBandBadge band={band} />}
        </Row>
      </Touchable>
      <Button variant="text" label="Edit" onPress={() => navigation.navigate('CheckIn')} />
      {isLargeText && (
        <View aria-hidden style={styles.badgeRow}>
          <StrainBandBadge band={band} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    marginBottom: -SPACING.sm,
  },
  score: { justifyContent: 'center', minHeight: SIZE.minTouchTarget, flexGrow: 1 },
  badgeRow: { width: '100%', flexDirection: 'row', paddingBottom: SPACING.sm },
});

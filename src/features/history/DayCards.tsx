import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnswerList } from '@/components/AnswerList';
import { useConfirmDialog } from '@/components/ConfirmDialog';
import { StrainBandBadge } from '@/components/StrainBandBadge';
import type { CheckIn } from '@/domain/checkIn';
import type { LocalDate } from '@/domain/localDate';
import { useAppContext, useStore } from '@/state/AppContext';
import { deleteCheckIn } from '@/state/checkIns/deleteCheckIn';
import { useDateFormat } from '@/state/dateFormat';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Caption, Heading, Text } from '@/ui/Text';

/** A longer note is set in the body font. */
const MAX_QUOTATION_LENGTH = 120;

interface CheckInCardProps {
  checkIn: CheckIn;
  onBeforeDelete: (localDate: LocalDate) => void;
}

export function CheckInCard({ checkIn, onBeforeDelete }: CheckInCardProps): ReactNode {
  const { localDate, strain, band, sittingNote } = checkIn;
  const navigation = useNavigation();
  const context = useAppContext();
  const { currentLocalDate } = useStore();
  const { formatDate } = useDateFormat();
  const showConfirmDialog = useConfirmDialog();

  function confirmDeletion(): void {
    onBeforeDelete(localDate);
    const contents = sittingNote === null ? 'answers' : 'answers and note';
    showConfirmDialog({
      title: 'Delete this check-in?',
      message: `Your ${contents} for ${formatDate(localDate, 'monthDayYear')} will be deleted. This can't be undone.`,
      confirmLabel: 'Delete check-in',
      onConfirm: () => deleteCheckIn(context, localDate),
    });
  }

  return (
    <Card>
      <Row canWrap justify="space-between" gap="sm">
        <DayHeading localDate={localDate} caption={`Strain ${strain} out of 100`} />
        <StrainBandBadge band={band} />
      </Row>
      {sittingNote !== null && (
        <Text variant={sittingNote.length > MAX_QUOTATION_LENGTH ? 'body' : 'heading'}>
          {`“${sittingNote.trim()}”`}
        </Text>
      )}
      <AnswerList answers={checkIn} />
      <Row canWrap justify="space-evenly">
        {localDate === currentLocalDate && (
          <Button
            variant="text"
            icon={Pencil}
            label="Edit"
            onPress={() => navigation.navigate('CheckIn')}
          />
        )}
        <Button variant="dangerText" icon={Trash} label="Delete" onPress={confirmDeletion} />
      </Row>
    </Card>
  );
}

export function EmptyDayCard({ localDate }: { localDate: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const { currentLocalDate, checkInDraft } = useStore();

  return (
    <Card gap="lg">
      <DayHeading localDate={localDate} caption="No check-in on this day." />
      {localDate === currentLocalDate && (
        <Button
          label={checkInDraft ? 'Continue check-in' : 'Check in'}
          onPress={() => navigation.navigate('CheckIn')}
        />
      )}
    </Card>
  );
}

function DayHeading({ localDate, caption }: { localDate: LocalDate; caption: string }): ReactNode {
  const { formatDate } = useDateFormat();

  return (
    <View style={styles.heading}>
      <Heading variant="bodyStrong">{formatDate(localDate, 'weekdayMonthDay')}</Heading>
      <Caption>{caption}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { maxWidth: '100%' } });

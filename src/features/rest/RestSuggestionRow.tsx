import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Bed from 'lucide-react-native/icons/bed';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import PenLine from 'lucide-react-native/icons/pen-line';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenTool } from '@/components/useOpenTool';
import type { RestActivity, RestSuggestion } from '@/content/restSuggestions';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const ACTIVITY_ICONS: Record<RestActivity, LucideIcon> = {
  drink: Coffee,
  sit: Armchair,
  sleep: Bed,
  listen: Music,
  look: Eye,
  write: PenLine,
  ask: HandHeart,
  chat: MessageCircle,
  walk: Footprints,
  wash: Droplets,
  breathe: Wind,
  comfort: Heart,
};

export function RestSuggestionRow({ suggestion }: { suggestion: RestSuggestion }): ReactNode {
  const { colors, isLargeText } = useTheme();
  const openTool = useOpenTool();
  const { text, activity, tool } = suggestion;
  const style = [styles.row, { backgroundColor: colors.surface }];
  const content = (
    <>
      {!isLargeText && <Icon icon={ACTIVITY_ICONS[activity]} color="energy" />}
      <Row isFlexible>
        <Text>{text}</Text>
      </Row>
    </>
  );

  if (!tool) return <View style={style}>{content}</View>;

  return (
    <Touchable label={text} onPress={() => openTool(tool)} style={style}>
      {content}
      <Icon icon={ChevronRight} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.minTouchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control + 2,
  },
});

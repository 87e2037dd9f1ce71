import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { TOOL_ACTION_LABELS } from '@/content/tools';
import type { Tool } from '@/domain/tool';
import type { Tone } from '@/ui/colors';
import { ListRow } from '@/ui/ListRow';
import { useOpenTool } from './useOpenTool';

const TOOL_STYLES: Record<Tool, { icon: LucideIcon; tone: Tone }> = {
  rest: { icon: Moon, tone: 'energy' },
  breathing: { icon: Wind, tone: 'sittingWeight' },
  selfCompassion: { icon: Heart, tone: 'selfCompassion' },
  helpRequest: { icon: HandHeart, tone: 'support' },
  thoughtRecord: { icon: PenLine, tone: 'guilt' },
  report: { icon: FileText, tone: 'primary' },
};

interface ToolRowProps {
  tool: Tool;
  title: string;
  /** Defaults to what the tool offers to do. */
  description?: string;
}

/** A row that opens a tool. Place it in a `RowGroup`. */
export function ToolRow({
  tool,
  title,
  description = TOOL_ACTION_LABELS[tool],
}: ToolRowProps): ReactNode {
  const openTool = useOpenTool();
  return (
    <ListRow
      {...TOOL_STYLES[tool]}
      title={title}
      description={description}
      onPress={() => openTool(tool)}
    />
  );
}

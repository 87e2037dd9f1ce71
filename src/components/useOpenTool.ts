import { useNavigation } from '@react-navigation/native';
import type { Tool } from '@/domain/tool';

const TOOL_ROUTES = {
  rest: 'Rest',
  breathing: 'Breathing',
  selfCompassion: 'SelfCompassion',
  helpRequest: 'HelpRequest',
  thoughtRecord: 'ThoughtRecordEditor',
  report: 'Report',
} as const satisfies Record<Tool, string>;

export function useOpenTool(): (tool: Tool) => void {
  const navigation = useNavigation();
  return (tool) => navigation.navigate(TOOL_ROUTES[tool]);
}

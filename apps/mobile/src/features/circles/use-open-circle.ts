import { useOpenScreenAboveTab, useOpenTab } from '../../app/navigation/use-open-tab';
import type { CircleParamList } from './routes';

export function useOpenCircleList(): () => void {
  return useOpenTab('CircleList');
}

export function useOpenCircle(): (params: CircleParamList['Circle']) => void {
  return useOpenScreenAboveTab('CircleList', 'Circle');
}

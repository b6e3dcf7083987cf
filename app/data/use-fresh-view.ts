import { dayOf } from '@/domain/dates';
import { useStores } from '@/hooks/use-stores';

/** Returns a function that forgets what the screens were in the middle of. */
export function useFreshView(): () => void {
  const { plate, view } = useStores();
  return () => {
    plate.clear();
    view.showDay(dayOf(new Date()));
    view.showView('meals');
  };
}

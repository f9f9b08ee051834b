import { usePeriod } from '../../hooks/usePeriod';
import ReturnsList from '../returns/ReturnsList';

export default function ReturnsTab() {
  const period = usePeriod();
  // The key resets the scroll position and the import timer for a new period.
  return <ReturnsList key={JSON.stringify(period)} period={period} />;
}

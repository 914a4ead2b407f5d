import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { addLocalDays } from '../../domain/localDate';
import { useAction } from '../../hooks/useAction';
import { useRideQuery } from '../../hooks/useRides';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { DateRangeFields } from './DateRangeFields';
import { FilePreview } from './FilePreview';

const DEFAULT_DAY_COUNT = 30;

export function ExportScreen(): ReactNode {
  const { rideExport } = useServices();
  const today = useToday();
  const [usesRange, setUsesRange] = useState(false);
  const [range, setRange] = useState({
    startDate: addLocalDays(today, 1 - DEFAULT_DAY_COUNT),
    endDate: today,
  });
  const exportRange = usesRange ? range : undefined;
  const isReversed = usesRange && range.endDate < range.startDate;
  const rideCount = useRideQuery(
    useCallback((queries) => queries.countSavedRides(exportRange), [exportRange]),
  );
  const sharing = useAction(() => rideExport.shareCsv(exportRange));

  return (
    <Screen
      title="Export rides"
      subtitle="Get your rides as a spreadsheet, to keep or to send to someone."
      footer={
        <>
          {sharing.hasFailed && (
            <Notice
              tone="danger"
              message="We couldn’t share the file. Check that your phone has free space, then try again."
            />
          )}
          <Button
            label="Share file"
            icon={Share}
            isBusy={sharing.isRunning}
            isDisabled={rideCount === 0}
            onPress={sharing.runAction}
          />
        </>
      }
    >
      <ListGroup role="radiogroup" title="Which rides?">
        <ChoiceRow title="All rides" isSelected={!usesRange} onSelect={() => setUsesRange(false)} />
        <ChoiceRow
          title="Choose dates"
          isSelected={usesRange}
          onSelect={() => setUsesRange(true)}
        />
      </ListGroup>
      {usesRange && <DateRangeFields range={range} isReversed={isReversed} onChange={setRange} />}
      {!isReversed && <FilePreview rideCount={rideCount} usesRange={usesRange} />}
    </Screen>
  );
}

import Bike from 'lucide-react-native/icons/bike';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatBpm } from '../../domain/format';
import { getReportQueryRange } from '../../domain/report/report';
import { buildReportContent } from '../../domain/report/reportContent';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useProfile';
import { useRides } from '../../hooks/useRides';
import { useServices } from '../../hooks/useServices';
import { useStartRide } from '../../hooks/useStartRide';
import { useToday } from '../../hooks/useToday';
import { ReportWeeks } from './ReportWeeks';

const TITLE = 'Progress report';

function EmptyReport(): ReactNode {
  const startRide = useStartRide();
  return (
    <Screen title={TITLE} footer={<Button label="Start ride" icon={Bike} onPress={startRide} />}>
      <StateMessage
        icon={FileText}
        title="No rides in the last 12 weeks"
        message="After your next ride, you can make a report here to take to an appointment."
      />
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  const { dateFormatter, reportExport } = useServices();
  const profile = useProfile();
  const today = useToday();
  const rides = useRides(getReportQueryRange(today));
  const content = buildReportContent({ profile, rides, today, dateFormatter });
  const { runAction, isRunning, hasFailed } = useAction(() => reportExport.shareReport(content));
  const { total } = content;
  if (total.rideCount === 0) return <EmptyReport />;

  return (
    <Screen
      title={TITLE}
      subtitle="Your last 12 weeks on one large-print page, to take to an appointment."
      footer={
        <>
          {hasFailed && (
            <Notice
              tone="danger"
              message="We couldn’t make the PDF. Check that your phone has free space, then try again."
            />
          )}
          <Button
            label={isRunning ? 'Making your PDF…' : 'Share PDF'}
            icon={Share}
            isBusy={isRunning}
            onPress={runAction}
          />
        </>
      }
    >
      <Card title={content.period}>
        <StatRow
          stats={[
            { label: 'In zone', value: String(total.inTargetMin), unit: 'min' },
            { label: 'Rides', value: String(total.rideCount) },
            { label: 'Average', value: formatBpm(total.avgHr), unit: 'bpm' },
            { label: 'Highest', value: formatBpm(total.maxHr), unit: 'bpm' },
          ]}
        />
      </Card>
      <Card title={`Target zone: ${content.targetRange} bpm`}>
        <Text color="textSecondary">{content.rangeNotes.join(' ')}</Text>
      </Card>
      <ReportWeeks rows={content.rows} />
      <Hint icon={Lock}>
        The PDF is made on this phone and holds only what you see here, without routes or notes.
      </Hint>
    </Screen>
  );
}

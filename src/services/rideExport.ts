import type { RideRepository } from '../database/rideRepository';
import { buildRidesCsv, getCsvFileName } from '../domain/export/csv';
import { buildRideTcx, getTcxFileName } from '../domain/export/tcx';
import type { DateRange } from '../domain/localDate';
import type { Ride } from '../domain/ride';
import type { FileFormat } from '../ports/FileSharing';
import type { Ports } from '../ports/Ports';
import type { Calendar } from './calendar';

/** Each method resolves when the share sheet closes, and rejects when it cannot write or share. */
export interface RideExport {
  /** Without `range`, exports every saved ride. */
  shareCsv(range?: DateRange): Promise<void>;
  shareTcx(ride: Ride): Promise<void>;
}

type Dependencies = Pick<Ports, 'clock' | 'fileSharing'> & {
  calendar: Calendar;
  rideRepository: RideRepository;
};

export function createRideExport({
  calendar,
  clock,
  fileSharing,
  rideRepository,
}: Dependencies): RideExport {
  async function shareText(
    fileName: string,
    format: FileFormat,
    buildContent: () => string,
  ): Promise<void> {
    // Lets the busy state render before a large file blocks the thread.
    await clock.yieldToEventLoop();
    const uri = await fileSharing.writeTextFile(fileName, buildContent());
    await fileSharing.shareFile(uri, format);
  }

  return {
    shareCsv: (range) =>
      shareText(getCsvFileName(calendar.getToday()), 'csv', () =>
        buildRidesCsv(rideRepository.listSavedRides(range)),
      ),

    shareTcx: (ride) =>
      shareText(getTcxFileName(ride), 'tcx', () =>
        buildRideTcx(ride, {
          hrSamples: rideRepository.listHrSamples(ride.id),
          locationSamples: rideRepository.listLocationSamples(ride.id),
        }),
      ),
  };
}

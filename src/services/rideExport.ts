import type { RideRepository } from '../database/rideRepository';
import { buildRidesCsv, getCsvFileName } from '../domain/export/csv';
import { buildRideTcx, getTcxFileName } from '../domain/export/tcx';
import type { DateRange } from '../domain/localDate';
import type { Ride } from '../domain/ride';
import type { FileFormat } from '../ports/FileSharing';
import type { Ports } from '../ports/Ports';
import type { Calendar } from './calendar';
import type { FileExport } from './fileExport';

/** Each method resolves when the share sheet closes, and rejects when it cannot write or share. */
export interface RideExport {
  /** Without `range`, exports every saved ride. */
  shareCsv(range?: DateRange): Promise<void>;
  shareTcx(ride: Ride): Promise<void>;
}

type Dependencies = Pick<Ports, 'clock' | 'fileSharing'> & {
  calendar: Calendar;
  fileExport: FileExport;
  rideRepository: RideRepository;
};

export function createRideExport({
  calendar,
  clock,
  fileExport,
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
    await fileExport.exportFile({
      fileName,
      format,
      writeFile: () => fileSharing.writeTextFile(fileName, buildContent()),
    });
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

import type { HrReading } from '../domain/sensor';

export interface HrConnectionRequest {
  sensorId: string;
  /** During a ride an attempt may stay pending without a timeout. */
  isRiding: boolean;
  /** Called at most once, when the sensor first sends data, and before any reading. */
  onConnected(): void;
  /** `bpm` is an integer as the sensor reported it; the caller validates its range. */
  onReading(reading: HrReading): void;
  onBatteryLevel(batteryPercent: number): void;
  /** The attempt failed or the connection dropped. Called at most once, as the last callback. */
  onDisconnected(): void;
}

export interface HrConnection {
  /** Cancels the attempt or disconnects. No callback follows. */
  close(): void;
}

export interface HrSource {
  /** Makes one attempt; the caller owns retries. No callback runs before this method returns. */
  openConnection(request: HrConnectionRequest): HrConnection;
}

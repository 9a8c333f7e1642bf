import { istDay, type IstDay } from '@seedha/domain';

export class Clock {
  now(): Date {
    return new Date();
  }

  today(): IstDay {
    return istDay(this.now());
  }
}

/** Runs at the usual speed from wherever it was put. */
export class MovableClock extends Clock {
  private offsetMs = 0;

  override now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  moveTo(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }

  moveBy(ms: number): void {
    this.offsetMs += ms;
  }
}

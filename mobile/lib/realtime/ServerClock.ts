import { BehaviorSubject } from 'rxjs'

/** The server's time, so that a phone with a wrong clock still shows the right "open now". */
export class ServerClock {
  /** Emits on `tick` and `synchronize`. */
  readonly now$ = new BehaviorSubject(new Date().toISOString())
  private offsetMs = 0

  now(): string {
    return new Date(Date.now() + this.offsetMs).toISOString()
  }

  synchronize(serverTime: string): void {
    this.offsetMs = Date.parse(serverTime) - Date.now()
    this.tick()
  }

  tick(): void {
    this.now$.next(this.now())
  }
}

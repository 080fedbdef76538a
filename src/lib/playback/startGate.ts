import type { Hands } from '../timeline/timeline';
import type { ModeName } from './modes';

export interface StartRequest {
  mode: ModeName;
  hands: Hands;
}

/** Says whether the music may start, now or later. A rejection refuses too. The rule shows its own reason. */
export type StartRule = (request: StartRequest) => boolean | Promise<boolean>;

/** Asks the rules in turn. It answers synchronously unless a rule returns a promise. */
export class StartGate {
  private readonly rules = new Set<StartRule>();
  private pending?: StartRequest;

  get asking(): boolean {
    return this.pending !== undefined;
  }

  add(rule: StartRule): () => void {
    this.rules.add(rule);
    return () => void this.rules.delete(rule);
  }

  /** `onAnswer` is not called once the request is cancelled or replaced. */
  ask(request: StartRequest, onAnswer: (allowed: boolean) => void): void {
    const remaining = [...this.rules];
    const next = (allowed: boolean): void => {
      if (this.pending !== request) return;
      const rule = allowed ? remaining.shift() : undefined;
      if (!rule) {
        this.pending = undefined;
        return onAnswer(allowed);
      }
      const answer = rule(request);
      if (typeof answer === 'boolean') next(answer);
      else answer.then(next, () => next(false));
    };
    this.pending = request;
    next(true);
  }

  cancel(): void {
    this.pending = undefined;
  }
}

import { create } from 'zustand';
import { codeOf } from '@/lib/failure';
import type { ImportResult, NameAnswer, NameRequest } from '@/services/importer';
import type { Watch } from '@/services/runJob';
import { describeFailure, type Message } from '@/utils/failureText';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  tone?: 'primary' | 'destructive';
}

export interface Question<Value extends string = string> {
  title: string;
  body?: string;
  choices: Choice<Value>[];
  /** A word that has to be typed before any choice can be made. */
  typed?: { label: string; word: string };
}

export type NamePrompt = { title: string } & Pick<NameRequest, 'name'> & Partial<NameRequest>;

export type Dialog =
  | { kind: 'question'; question: Question; answer: (value: string | null) => void }
  | { kind: 'name'; prompt: NamePrompt; answer: (value: NameAnswer | null) => void }
  | { kind: 'results'; results: ImportResult[]; answer: (value: null) => void };

export interface Task {
  title: string;
  share: number;
  cancel: () => void;
}

interface Overlays {
  toast: (Message & { tone: 'done' | 'failed' }) | null;
  /** The first is showing. */
  dialogs: (Dialog & { id: number })[];
  task: Task | null;
}

/** What floats above the screens. */
export const useOverlays = create<Overlays>(() => ({ toast: null, dialogs: [], task: null }));

export const useIsCovered = (): boolean => useOverlays(({ task, dialogs }) => task !== null || dialogs.length > 0);

export const showDone = (message: Message): void => useOverlays.setState({ toast: { ...message, tone: 'done' } });
export const showProblem = (message: Message): void => useOverlays.setState({ toast: { ...message, tone: 'failed' } });
export const hideToast = (): void => useOverlays.setState({ toast: null });

/** Runs something that the rider asked for, and tells them if it fails. Gives undefined then. */
export async function attempt<T>(work: () => Promise<T>): Promise<T | undefined> {
  try {
    return await work();
  } catch (error) {
    if (codeOf(error) !== 'cancelled') showProblem(describeFailure(error));
    return undefined;
  }
}

let dialogCount = 0;

function open<Answer>(dialogWith: (answer: (value: Answer) => void) => Dialog): Promise<Answer> {
  return new Promise((resolve) => {
    const id = ++dialogCount;
    const dialog = dialogWith((value) => {
      useOverlays.setState(({ dialogs }) => ({ dialogs: dialogs.filter((other) => other.id !== id) }));
      resolve(value);
    });
    useOverlays.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...dialog, id }] }));
  });
}

/** The value of the rider's choice, or null for "Cancel". */
export async function ask<Value extends string>(question: Question<Value>): Promise<Value | null> {
  const value = await open<string | null>((answer) => ({ kind: 'question', question, answer }));
  return question.choices.find((choice) => choice.value === value)?.value ?? null;
}

/** Asks before something that cannot be undone. */
export const confirm = async (label: string, question: Omit<Question, 'choices'>): Promise<boolean> =>
  (await ask({ ...question, choices: [{ value: 'yes', label, tone: 'destructive' }] })) !== null;

export const askName = (prompt: NamePrompt): Promise<NameAnswer | null> =>
  open((answer) => ({ kind: 'name', prompt, answer }));

export const showResults = (results: ImportResult[]): Promise<null> =>
  open((answer) => ({ kind: 'results', results, answer }));

/** A progress bar has about this many visible steps, and redrawing it more often only slows the work. */
const PROGRESS_STEPS = 25;

/** Runs long work behind a progress bar with a Cancel button. */
export async function during<T>(title: string, work: (watch: Watch) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  let shown = -1;
  const onProgress = (done: number): void => {
    const share = Math.floor(done * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (share !== shown) useOverlays.setState({ task: { title, share: (shown = share), cancel } });
  };
  onProgress(0);
  try {
    return await work({ signal: controller.signal, onProgress });
  } finally {
    useOverlays.setState({ task: null });
  }
}

import { assign, enqueueActions, fromPromise, setup, type ActorRefFrom } from 'xstate';
import { atTime, timeLeft, type Exam } from './attempt.ts';

/** What the exam needs of the device. */
export interface ExamPorts {
  now(): number;
  save(exam: Exam): void;
  /** Stores the finished exam, or rejects. */
  submit(exam: Exam): Promise<void>;
}

interface Context {
  exam: Exam;
  ports: ExamPorts;
}

type Event =
  | { type: 'choose'; question: number; option: number }
  | { type: 'open'; question: number }
  | { type: 'submit' }
  /** The stored copy changed, perhaps in another browser tab. */
  | { type: 'stored'; exam: Exam };

const readClock = ({ exam, ports }: Context) => atTime(exam, ports.now());

export const examMachine = setup({
  types: { context: {} as Context, input: {} as Context, events: {} as Event },
  actors: { submit: fromPromise(({ input }: { input: Context }) => input.ports.submit(input.exam)) },
  delays: { nextSecond: ({ context }) => timeLeft(context.exam) % 1000 || 1000 },
  // The clock decides, not the last tick: timers sleep while the screen is locked.
  guards: { timeIsUp: ({ context }) => timeLeft(readClock(context)) === 0 },
  actions: {
    change: enqueueActions(({ context, enqueue }, change: Partial<Exam>) => {
      const exam = { ...readClock(context), ...change, revision: context.exam.revision + 1 };
      enqueue.assign({ exam });
      enqueue(() => context.ports.save(exam));
    }),
    tick: enqueueActions(({ context, enqueue }) => {
      const exam = readClock(context);
      enqueue.assign({ exam });
      if (exam.deadline !== context.exam.deadline) enqueue(() => context.ports.save(exam));
    }),
    finish: assign(({ context }) => {
      const exam = readClock(context);
      return { exam: { ...exam, finishedAt: exam.finishedAt ?? Math.min(exam.seenAt, exam.deadline) } };
    }),
  },
}).createMachine({
  id: 'exam',
  context: ({ input }) => input,
  initial: 'running',
  states: {
    running: {
      entry: 'tick',
      always: { guard: 'timeIsUp', target: 'submitting' },
      after: { nextSecond: { target: 'running', reenter: true } },
      on: {
        choose: [
          { guard: 'timeIsUp', target: 'submitting' },
          {
            actions: {
              type: 'change',
              params: ({ context, event }) => ({
                answers: context.exam.answers.map((answer, index) =>
                  index === event.question ? { ...answer, chosen: event.option } : answer,
                ),
              }),
            },
          },
        ],
        open: {
          guard: ({ context, event }) => event.question in context.exam.answers,
          actions: { type: 'change', params: ({ event }) => ({ at: event.question }) },
        },
        stored: {
          guard: ({ context, event }) => event.exam.revision > context.exam.revision,
          actions: [assign(({ event }) => ({ exam: event.exam })), 'tick'],
        },
        submit: 'submitting',
      },
    },
    submitting: {
      entry: 'finish',
      invoke: { src: 'submit', input: ({ context }) => context, onDone: 'submitted', onError: 'unsaved' },
    },
    unsaved: { on: { submit: 'submitting' } },
    submitted: { type: 'final' },
  },
});

export type ExamActor = ActorRefFrom<typeof examMachine>;

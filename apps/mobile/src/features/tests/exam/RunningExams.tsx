import { examMachine, type Exam, type ExamActor, type ExamPorts } from '@traffic-law/core/exam';
import { useActorRef } from '@xstate/react';
import { useEffect } from 'react';
import { create } from 'zustand';
import { saveAttempt, useRunningExams } from '../records';

const ports: ExamPorts = {
  now: () => Date.now(),
  save: (exam) => void saveAttempt(exam),
  async submit(exam) {
    if (!(await saveAttempt(exam))) throw new Error('The exam was not stored');
  },
};

const useActors = create<Record<string, ExamActor | undefined>>(() => ({}));

export const useExamActor = (id: string): ExamActor | undefined => useActors((actors) => actors[id]);

function Running({ exam }: { exam: Exam }) {
  const actor = useActorRef(examMachine, { input: { exam, ports } });
  useEffect(() => {
    useActors.setState({ [exam.id]: actor });
    return () => useActors.setState({ [exam.id]: undefined });
  }, [actor, exam.id]);
  useEffect(() => actor.send({ type: 'stored', exam }), [actor, exam]);
  return null;
}

/** Runs behind every screen, so that an exam is submitted at its deadline wherever the user is. */
export const RunningExams = () => useRunningExams()?.map((exam) => <Running key={exam.id} exam={exam} />);

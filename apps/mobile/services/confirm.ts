import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const questionStore = create<{ asking: (Question & { answer: (agreed: boolean) => void }) | null }>(() => ({
  asking: null,
}));

/** Asks in a dialog, and resolves to whether the person agreed. A newer question declines an unanswered one. */
export function confirm(question: Question): Promise<boolean> {
  questionStore.getState().asking?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      questionStore.setState({ asking: null });
      resolve(agreed);
    };
    questionStore.setState({ asking: { ...question, answer } });
  });
}

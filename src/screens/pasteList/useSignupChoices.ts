import { useState } from 'react';

import type { Resolution } from '@/domain/signupPreview';

/** The organiser's answers and ratings by row key. They outlive an edit of the text. */
export function useSignupChoices() {
  const [answers, setAnswers] = useState<Readonly<Record<string, Resolution>>>({});
  const [ratings, setRatings] = useState<Readonly<Record<string, number>>>({});
  return {
    answers,
    ratings,
    hasChoices: Object.keys({ ...answers, ...ratings }).length > 0,
    setAnswer: (key: string, answer: Resolution) =>
      setAnswers((current) => ({ ...current, [key]: answer })),
    setRating: (key: string, rating: number) =>
      setRatings((current) => ({ ...current, [key]: rating })),
  };
}

export type SignupChoices = ReturnType<typeof useSignupChoices>;

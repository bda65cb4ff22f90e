import type { Assessment } from '@arzi/core/learning/courseRecord';
import { type ReactElement, useState } from 'react';

import type { LoadedCourse } from '@/components/learning/CourseLoader';
import { useCourseActions } from '@/hooks/learning/useCourseActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AssessmentQuestions } from './AssessmentQuestions';
import { AssessmentStart } from './AssessmentStart';

export function AssessmentFlow({ course, status }: LoadedCourse): ReactElement {
  const navigation = useAppNavigation();
  const { finishAssessment } = useCourseActions(course);
  // Keeps the last question on screen between the write and the transition to the result.
  const [submittedAssessment, setSubmittedAssessment] = useState<Assessment>();
  const assessment = submittedAssessment ?? status.record.assessment;

  async function submitAnswers(): Promise<void> {
    if (submittedAssessment) return;
    setSubmittedAssessment(assessment);
    if (await finishAssessment()) navigation.replace('AssessmentResult', { courseId: course.id });
    else setSubmittedAssessment(undefined);
  }

  if (!assessment) return <AssessmentStart course={course} status={status} />;
  return (
    <AssessmentQuestions
      key={assessment.attemptId}
      course={course}
      assessment={assessment}
      onSubmit={() => void submitAnswers()}
    />
  );
}

import type { CourseStatus } from '@arzi/core/learning/courseSummary';
import type { ReactElement } from 'react';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { IconTile } from '@/components/ui/IconTile';
import { useCourses } from '@/hooks/learning/useCourses';
import { useCourseStep } from '@/hooks/learning/useCourseStep';

import { CourseCard } from './CourseCard';

function NextCourseSection({ status }: { status: CourseStatus }): ReactElement {
  const { heading, description, openStep } = useCourseStep(status);
  return (
    <>
      <GroupHeading title={heading} />
      <CourseCard
        status={status}
        caption={description}
        trailing={<IconTile round solid icon="play" size={36} />}
        onPress={openStep}
      />
    </>
  );
}

/** The course in progress, or the first one for the user's role. */
export function HomeCourse(): ReactElement | null {
  const { nextCourse } = useCourses();
  return nextCourse ? <NextCourseSection status={nextCourse} /> : null;
}

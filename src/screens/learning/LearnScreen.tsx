import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookList } from '@/components/learning/books/BookList';
import { CourseHero } from '@/components/learning/CourseHero';
import { CourseList } from '@/components/learning/CourseList';
import { ExpiredSessionNotice } from '@/components/learning/ExpiredSessionNotice';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { IconButton } from '@/components/ui/IconButton';
import { PendingContent } from '@/components/ui/PendingContent';
import { Screen } from '@/components/ui/Screen';
import { useCourses } from '@/hooks/learning/useCourses';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export default function LearnScreen(): ReactElement {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const { value: courses, nextCourse, ...loading } = useCourses();
  const hasUnclaimedPass = courses?.some(({ record }) => record.unclaimedPass);
  return (
    <Screen
      isTabRoot
      title={t('title')}
      caption={t('caption')}
      trailing={
        <IconButton
          icon="ribbon-outline"
          label={t(hasUnclaimedPass ? 'certificates.titleWithUnclaimed' : 'certificates.title')}
          hasBadge={hasUnclaimedPass}
          onPress={() => navigation.navigate('Certificates')}
        />
      }
    >
      <ExpiredSessionNotice />
      {nextCourse && <CourseHero status={nextCourse} />}
      {courses && !nextCourse && (
        <HeroPanel
          overline={t('allPassed.overline')}
          headline={t('allPassed.headline')}
          description={t('allPassed.description')}
        />
      )}
      <GroupHeading title={t('courses')} caption={t('coursesCaption')} />
      {courses ? <CourseList courses={courses} /> : <PendingContent {...loading} />}
      <GroupHeading title={t('books')} />
      <BookList />
    </Screen>
  );
}

import type { RouteTable } from '@/navigation/routeTable';

export type LearningParamList = {
  Course: { courseId: string };
  Lesson: { courseId: string; lessonId: string };
  Assessment: { courseId: string };
  AssessmentResult: { courseId: string };
  Certificate: { courseId: string };
  Certificates: undefined;
  CertificateCheck: undefined;
  Book: { bookId: string };
  BookPage: { bookId: string; pageId: string };
};

export const LEARNING_ROUTES: RouteTable<LearningParamList> = {
  Course: { path: 'course/:courseId' },
  Lesson: { path: 'course/:courseId/lesson/:lessonId' },
  Assessment: { path: 'course/:courseId/assessment' },
  AssessmentResult: { path: 'course/:courseId/result' },
  Certificate: { path: 'course/:courseId/certificate' },
  Certificates: { path: 'certificates' },
  CertificateCheck: { path: 'certificates/check' },
  Book: { path: 'book/:bookId' },
  BookPage: { path: 'book/:bookId/:pageId' },
};

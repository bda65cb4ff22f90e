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
  Course: { path: 'course/:courseId', load: () => import('@/screens/learning/CourseScreen') },
  Lesson: {
    path: 'course/:courseId/lesson/:lessonId',
    load: () => import('@/screens/learning/LessonScreen'),
  },
  Assessment: {
    path: 'course/:courseId/assessment',
    load: () => import('@/screens/learning/AssessmentScreen'),
  },
  AssessmentResult: {
    path: 'course/:courseId/result',
    load: () => import('@/screens/learning/AssessmentResultScreen'),
  },
  Certificate: {
    path: 'course/:courseId/certificate',
    load: () => import('@/screens/learning/CertificateScreen'),
  },
  Certificates: {
    path: 'certificates',
    load: () => import('@/screens/learning/CertificatesScreen'),
  },
  CertificateCheck: {
    path: 'certificates/check',
    load: () => import('@/screens/learning/CertificateCheckScreen'),
  },
  Book: { path: 'book/:bookId', load: () => import('@/screens/learning/BookScreen') },
  BookPage: {
    path: 'book/:bookId/:pageId',
    load: () => import('@/screens/learning/BookPageScreen'),
  },
};

import type {
  LessonProgressResponse,
  LessonSummary,
  Level,
  ProgressRequest,
  UnitResponse,
} from "./generated";

/** "locked" needs a subscription; "not_reached" needs the previous lesson of the unit. */
export type LessonStatus = "locked" | "not_reached" | "available" | "in_progress" | "completed";

type Progress = Pick<LessonProgressResponse, "stepIndex" | "score" | "updatedAt"> & {
  isCompleted: boolean;
};

export type CourseLesson = LessonSummary & { status: LessonStatus; progress: Progress | undefined };
export type CourseUnit = Omit<UnitResponse, "lessons"> & { lessons: CourseLesson[] };
export type LessonLocation = { unit: CourseUnit; lesson: CourseLesson };

/** Overlays unsent progress on the server's. A completed lesson stays completed during a redo. */
export function mergeProgress(records: LessonProgressResponse[], pendingWrites: ProgressRequest[]) {
  const progressByLesson = new Map<string, Progress>();
  for (const update of [...records, ...pendingWrites]) {
    const previous = progressByLesson.get(update.lessonId);
    progressByLesson.set(update.lessonId, {
      isCompleted: update.state === "completed" || (previous?.isCompleted ?? false),
      stepIndex: update.stepIndex,
      score: "score" in update ? update.score : (previous?.score ?? null),
      updatedAt: update.updatedAt ?? "",
    });
  }
  return progressByLesson;
}

export function buildCourse(
  units: UnitResponse[],
  progressByLesson: Map<string, Progress>,
  hasSubscription: boolean,
): CourseUnit[] {
  function getStatus(
    lesson: LessonSummary,
    previousLesson: LessonSummary | undefined,
  ): LessonStatus {
    if (lesson.requiresSubscription && !hasSubscription) return "locked";
    const progress = progressByLesson.get(lesson.id);
    if (progress) return progress.isCompleted ? "completed" : "in_progress";
    const isReached = !previousLesson || progressByLesson.get(previousLesson.id)?.isCompleted;
    return isReached ? "available" : "not_reached";
  }

  return units.map((unit) => ({
    ...unit,
    lessons: unit.lessons.map((lesson, index) => ({
      ...lesson,
      status: getStatus(lesson, unit.lessons[index - 1]),
      progress: progressByLesson.get(lesson.id),
    })),
  }));
}

function listLessons(units: CourseUnit[]): LessonLocation[] {
  return units.flatMap((unit) => unit.lessons.map((lesson) => ({ unit, lesson })));
}

export function findLesson(units: CourseUnit[], lessonId: string): LessonLocation | undefined {
  return listLessons(units).find(({ lesson }) => lesson.id === lessonId);
}

export function countCompletedLessons(unit: CourseUnit): number {
  return unit.lessons.filter(({ progress }) => progress?.isCompleted).length;
}

export function findFirstUnfinishedLesson(unit: CourseUnit): CourseLesson | undefined {
  return unit.lessons.find((lesson) => !lesson.progress?.isCompleted);
}

/**
 * The next lesson of the unit that the learner last worked on, if it is open; otherwise the first
 * unfinished lesson from their level upwards. Undefined after the last lesson.
 */
export function findNextLesson(units: CourseUnit[], level: Level): LessonLocation | undefined {
  const getUpdateTime = ({ lesson }: LessonLocation) =>
    Date.parse(lesson.progress?.updatedAt ?? "");
  const [latest] = listLessons(units)
    .filter(({ lesson }) => lesson.progress)
    .sort((first, second) => getUpdateTime(second) - getUpdateTime(first));
  const continuation = latest && findFirstUnfinishedLesson(latest.unit);
  if (continuation && continuation.status !== "locked")
    return { unit: latest.unit, lesson: continuation };
  const startIndex = Math.max(
    0,
    units.findIndex((unit) => unit.level === level),
  );
  return listLessons(units.slice(startIndex)).find(({ lesson }) => !lesson.progress?.isCompleted);
}

/** The step at which the lesson opens: the saved one, or the first after it has been finished. */
export function getResumeIndex({ progress, stepCount }: CourseLesson): number {
  return progress && progress.stepIndex < stepCount ? progress.stepIndex : 0;
}

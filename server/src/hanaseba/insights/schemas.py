from datetime import date
from uuid import UUID

from pydantic import Field

from hanaseba.catalogue.content.models import UnitColour
from hanaseba.issues import IssueType
from hanaseba.media.schemas import Line
from hanaseba.schemas import ApiModel


class PracticeWeek(ApiModel):
    start_date: date = Field(description="A Monday.")
    minutes: int
    lesson_count: int = Field(description="Lessons completed for the first time.")


class ThemeScore(ApiModel):
    theme: str
    title: str
    colour: UnitColour
    average_score: int


class FrequentIssue(ApiModel):
    issue_code: str
    title: str
    count: int = Field(description="In the last issuePeriodDays.")
    week_count: int = Field(description="Since Monday.")


class IssueGroup(ApiModel):
    type: IssueType
    count: int = Field(description="Of all issues of this type, listed or not.")
    issues: list[FrequentIssue] = Field(description="The most frequent few, in that order.")


class InsightsResponse(ApiModel):
    completed_lesson_count: int
    average_score: int | None = Field(description="Of all scored recordings; null if none.")
    weeks: list[PracticeWeek] = Field(description="Oldest first; the last is the current week.")
    themes: list[ThemeScore] = Field(description="In course order.")
    issue_period_days: int
    issue_groups: list[IssueGroup] = Field(description="Most frequent first.")
    weak_spot: FrequentIssue | None = Field(description="The issue that Today suggests.")


class RoundRequest(ApiModel):
    issue_code: str | None = Field(
        default=None, max_length=64, description="Omit it for the daily round of weak sentences."
    )


class RoundLine(Line):
    lesson_id: UUID | None = Field(description="For POST /attempts, with text as targetText.")
    was_missed: bool = Field(description="The learner has got this sentence wrong.")


class RoundResponse(ApiModel):
    title: str
    tip: str | None
    lines: list[RoundLine]

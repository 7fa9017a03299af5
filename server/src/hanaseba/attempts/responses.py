from hanaseba.attempts.models import SpeechAttempt
from hanaseba.attempts.schemas import AttemptResponse


def build_attempt_response(attempt: SpeechAttempt) -> AttemptResponse:
    return AttemptResponse(
        **dict(attempt.result),
        id=attempt.id,
        status=attempt.status,
        failure_reason=attempt.failure_reason,
        lesson_id=attempt.lesson_id,
        step_id=attempt.step_id,
        session_id=attempt.session_id,
        audio_key=attempt.audio_key,
        target_text=attempt.target.text if attempt.target else None,
        target=attempt.target,
        previous_score=attempt.previous_score,
        created_at=attempt.created_at,
    )

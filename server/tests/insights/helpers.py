from uuid import UUID

from hanaseba.attempts.models import SpeechAttempt
from hanaseba.attempts.schemas import AttemptResult
from hanaseba.issues import Issue
from tests.factories import REPEAT_STEP, post_attempt, upload_audio


def add_recording(
    learner, *issue_codes, score=70, issue_type="pronunciation", offsets=(0, 1), **fields
):
    """Store an analysed recording without running the analyser."""
    audio_key = upload_audio(learner, b"audio").json()["key"]
    response = post_attempt(learner, audioKey=audio_key, **(REPEAT_STEP | fields))
    text_fields = {
        "span": "",
        "suggestion": "",
        "note": "",
        "start_offset": offsets[0],
        "end_offset": offsets[1],
    }
    issues = [Issue(type=issue_type, issue_code=code, **text_fields) for code in issue_codes]
    with learner.app.state.services.session_factory.begin() as session:
        attempt = session.get_one(SpeechAttempt, UUID(response.json()["id"]))
        attempt.finish(AttemptResult(score=score, issues=issues))

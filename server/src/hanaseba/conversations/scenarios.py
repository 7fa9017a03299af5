"""What a learner can talk about, and the session that a choice starts as."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hanaseba.accounts.models import Profile
from hanaseba.accounts.schemas import RegisterPreference
from hanaseba.accounts.users import find_profile, get_profile_timezone
from hanaseba.billing.access import Access
from hanaseba.catalogue.content.models import UnitColour
from hanaseba.catalogue.ids import get_unit_id
from hanaseba.catalogue.models import Unit
from hanaseba.clock import get_local_date
from hanaseba.conversations.models import ConversationSession
from hanaseba.conversations.schemas import (
    FreeChatResponse,
    Goal,
    ScenarioCatalogue,
    ScenarioResponse,
    SessionRequest,
    SessionState,
    TopicResponse,
)
from hanaseba.dialogue.library import DialogueLibrary
from hanaseba.dialogue.partner import FREE_CHAT_SLUG
from hanaseba.dialogue.scripts import Scenario
from hanaseba.errors import InvalidInputError, NotFoundError
from hanaseba.japanese.level import Level
from hanaseba.japanese.register import Register
from hanaseba.services import Services
from hanaseba.speech.synthesis import Voice

RETIRED_MESSAGE = "That conversation is no longer in the course."
FREE_CHAT_KANJI = "話"


def list_scenarios(
    session: Session, services: Services, *, access: Access, timezone: str | None
) -> ScenarioCatalogue:
    library = services.dialogue_library
    profile = find_profile(session, user_id=access.user_id)
    today = get_local_date(access.now, timezone or get_profile_timezone(profile))
    units = {unit.id: unit for unit in session.scalars(select(Unit).where(~Unit.is_retired))}
    best_goal_counts = _load_best_goal_counts(session, access.user_id)
    scenarios = [
        _build_scenario_response(scenario, unit, best_goal_counts.get(scenario.slug, 0))
        for scenario in library.scenarios.values()
        if (unit := units.get(get_unit_id(scenario.unit_slug)))
    ]
    scenarios.sort(key=lambda scenario: not _is_preferred(scenario.speech_register, profile))
    return ScenarioCatalogue(
        is_scripted=services.partner.is_scripted,
        free_chat=FreeChatResponse(
            partner_name=library.persona.name,
            speech_register=_get_chat_register(profile, today),
            topic_of_day=TopicResponse.model_validate(library.get_topic_of_day(today)),
            topics=[TopicResponse.model_validate(topic) for topic in library.topics.values()],
        ),
        scenarios=scenarios,
    )


def build_conversation(
    session: Session, library: DialogueLibrary, *, access: Access, request: SessionRequest
) -> ConversationSession:
    """Return a session that has no turns and is not stored."""
    profile = find_profile(session, user_id=access.user_id)
    if request.scenario == FREE_CHAT_SLUG:
        today = get_local_date(access.now, request.timezone or get_profile_timezone(profile))
        conversation = _build_free_chat(
            library,
            request.topic or library.get_topic_of_day(today).slug,
            request.speech_register or _get_chat_register(profile, today),
        )
    else:
        conversation = _build_role_play(session, library, request.scenario)
    conversation.user_id = access.user_id
    conversation.id = request.id
    conversation.scenario = request.scenario
    conversation.level = profile.level if profile else Level.BEGINNER
    conversation.state = SessionState.ACTIVE
    conversation.turn_count = 0
    conversation.partner_state = {}
    conversation.started_at = access.now
    return conversation


def require_script(library: DialogueLibrary, conversation: ConversationSession) -> None:
    """An editor can remove a scenario or topic while a session of it is active."""
    if conversation.scenario not in library.scenarios and conversation.topic not in library.topics:
        raise NotFoundError(RETIRED_MESSAGE)


def _build_free_chat(
    library: DialogueLibrary, topic_slug: str, register: Register
) -> ConversationSession:
    if topic_slug not in library.topics:
        raise NotFoundError(RETIRED_MESSAGE)
    if register is Register.FORMAL:
        raise InvalidInputError("Free chat is either casual or polite.")
    return ConversationSession(
        topic=topic_slug,
        register=register,
        title=library.topics[topic_slug].title,
        description=f"Free chat with {library.persona.name}. Change the subject whenever you like.",
        colour=UnitColour.INDIGO,
        cover_kanji=FREE_CHAT_KANJI,
        voice=Voice(library.persona.voice),
        goals=[],
    )


def _build_role_play(session: Session, library: DialogueLibrary, slug: str) -> ConversationSession:
    scenario = library.scenarios.get(slug)
    unit = session.get(Unit, get_unit_id(scenario.unit_slug)) if scenario else None
    if scenario is None or unit is None or unit.is_retired:
        raise NotFoundError(RETIRED_MESSAGE)
    return ConversationSession(
        unit_id=unit.id,
        register=scenario.speech_register,
        title=scenario.title,
        description=scenario.description,
        colour=unit.colour,
        cover_kanji=unit.cover_kanji,
        voice=Voice(scenario.voice),
        goals=[
            Goal(slug=goal_slug, label=label, is_completed=False)
            for goal_slug, label in scenario.goals.items()
        ],
    )


def _build_scenario_response(
    scenario: Scenario, unit: Unit, best_goal_count: int
) -> ScenarioResponse:
    return ScenarioResponse(
        slug=scenario.slug,
        title=scenario.title,
        description=scenario.description,
        level=scenario.level,
        speech_register=scenario.speech_register,
        goal_labels=list(scenario.goals.values()),
        best_goal_count=best_goal_count,
        colour=unit.colour,
        cover_kanji=unit.cover_kanji,
        requires_subscription=not unit.free_preview,
    )


def _load_best_goal_counts(session: Session, user_id: UUID) -> dict[str, int]:
    rows = session.execute(
        select(ConversationSession.scenario, func.max(ConversationSession.completed_goal_count))
        .where(ConversationSession.user_id == user_id)
        .group_by(ConversationSession.scenario)
    )
    return dict(rows.all())


def _is_preferred(register: Register, profile: Profile | None) -> bool:
    if profile is None or profile.register is RegisterPreference.MIXED:
        return True
    return (register is Register.CASUAL) == (profile.register is RegisterPreference.CASUAL)


def _get_chat_register(profile: Profile | None, today: date) -> Register:
    """The mixed preference alternates by day."""
    if profile is None:
        return Register.POLITE
    if profile.register is RegisterPreference.MIXED:
        return Register.CASUAL if today.toordinal() % 2 else Register.POLITE
    return Register(profile.register)

"""Catalogue ids are derived from slugs, so they are the same after every publish."""

from uuid import UUID, uuid5

from hanaseba.japanese.register import Register

# Changing this value would detach every learner's progress from the course.
_NAMESPACE = UUID("6f0c1c0e-5a0b-4c56-9a52-3d1b8f6e7a41")


def get_unit_id(unit_slug: str) -> UUID:
    return uuid5(_NAMESPACE, f"unit/{unit_slug}")


def get_lesson_id(lesson_slug: str) -> UUID:
    return uuid5(_NAMESPACE, f"lesson/{lesson_slug}")


def get_step_id(lesson_slug: str, step_slug: str) -> UUID:
    return uuid5(_NAMESPACE, f"step/{lesson_slug}/{step_slug}")


def get_vocab_item_id(item_slug: str) -> UUID:
    return uuid5(_NAMESPACE, f"vocab/{item_slug}")


def get_phrase_id(intent: str, register: Register) -> UUID:
    return uuid5(_NAMESPACE, f"phrase/{intent}/{register}")

"""The particle that a verb, a place or a time takes."""

import re

from hanaseba.grammar.finding import Finding, replace_particle, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.syntax import (
    find_argument,
    find_conjugated_word,
    find_governing_verb,
    find_last_auxiliary,
    find_next_verb,
    is_causative_or_passive,
    is_clause_final,
    is_main_verb,
    is_person,
    is_place,
    is_sentence_final,
    list_clause_words,
    read_predicate,
    skip_prefix,
)
from hanaseba.grammar.word_lists import list_particle_patterns
from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form

_CLOCK_PATTERN = re.compile("([0-9一二三四五六七八九十何]時半?|曜日)$")
_DURATION_PATTERN = re.compile("[0-9一二三四五六七八九十](時間|週間|年間|日間|分間)$")
_RANGE_PATTERN = re.compile("から.{2,5}まで$")
_RESIDENCE_PATTERN = re.compile("で[す済](む|みま[すし]|んでい?[るま])")
_DOUBLED_PARTICLES = {
    "をも": "も",
    "がも": "も",
    "はも": "も",
    "もを": "も",
    "をは": "は",
    "がは": "は",
    "はが": "は",
    "はを": "は",
}


def find_wrong_verb_particle(word: Word) -> Finding | None:
    """友達を会う → 友達に会う, by the patterns of data/particle_patterns.yaml."""
    noun = word.previous
    if not (word.is_particle or word.surface == "で") or not noun.is_noun:
        return None
    # 雨の中を describes the circumstances, whatever the verb.
    if noun.surface + word.surface == "中を":
        return None
    for pattern in list_particle_patterns(word.surface):
        if pattern.noun_lists and not _is_noun_in(noun, pattern.noun_lists):
            continue
        verb = find_governing_verb(word, across_arguments=pattern.allows_other_arguments)
        if not verb or not verb.has_lemma(*pattern.verbs) or _has_other_governor(word, verb):
            continue
        # A clause has one phrase of each kind: in 駅で電車に乗る, で is right.
        if any(
            other.is_particle_of(pattern.correct_particle) and is_place(other.previous)
            for other in list_clause_words(verb)
        ):
            continue
        note = pattern.note.format(verb=verb.lemma if verb.is_verb else verb.surface + "する")
        return replace_particle(pattern.issue_code, word, pattern.correct_particle, note)
    return None


def find_de_for_residence(word: Word) -> Finding | None:
    """おおさかですむ → おおさかにすむ. In kana, the verb is otherwise read as 済む."""
    if "地名" not in word.tags or not _RESIDENCE_PATTERN.match(word.text_after):
        return None
    # 東京で済む, "it can be done in Tokyo", is correct.
    if word.text_after.startswith("で済") and not word.is_typed_in_kana:
        return None
    note = "The place that goes with 住む takes に."
    return Finding(IssueCode.PLACE_PARTICLE, word.start, word.end + 1, word.surface + "に", note)


def find_de_for_existence(word: Word) -> Finding | None:
    """部屋で猫がいます → 部屋に猫がいます. Events keep で: 公園で祭りがあります."""
    if word.surface != "で" or not _is_noun_in(word.previous, ("places", "positions")):
        return None
    subject = skip_prefix(word.next)
    if subject.is_verb:
        verb = subject
        topic = find_argument(word.previous, "は", "が")
        exists = verb.has_lemma("居る") or (topic is not None and topic.is_in("things", "places"))
        # 学校であります and 学校である are also the copula.
        exists = exists and verb.next.has_lemma("ます")
    else:
        verb = subject.next.next
        exists = subject.next.surface == "が" and subject.is_in(
            "people", "animals", "things", "places"
        )
    if not exists or not verb.has_lemma("有る", "居る") or not is_main_verb(verb):
        return None
    note = "The place where something is takes に."
    return replace_particle(IssueCode.PLACE_PARTICLE, word, "に", note)


def find_ni_for_event(word: Word) -> Finding | None:
    """公園に祭りがあります → 公園で祭りがあります."""
    if not word.is_particle_of("に") or not is_place(word.previous):
        return None
    verb = find_next_verb(word)
    event = find_argument(verb, "が", "は") if verb and verb.has_lemma("有る") else None
    if not event or not event.is_in("held_events"):
        return None
    note = "The place where an event happens takes で."
    return replace_particle(IssueCode.PLACE_PARTICLE, word, "で", note)


def find_ni_after_relative_time(word: Word) -> Finding | None:
    """明日に行きます → 明日行きます."""
    time = word.previous
    if not word.is_particle_of("に") or not time.is_in("relative_times"):
        return None
    if word.next.is_particle and word.next.surface != "の":
        return None
    verb = find_next_verb(word)
    # 予定を明日に… and 昨日から今日に… move something to that time.
    if (
        verb is None
        or time.previous.surface in ("を", "から", "の", "な")
        or time.previous.word_class
    ):
        return None
    action = verb.previous if verb.has_lemma("する") and "サ変可能" in verb.previous.tags else verb
    has_object = verb.previous.surface == "を"
    if not has_object and (
        action.is_in("verbs_after_time_and_ni")
        or (verb.previous.surface == "に" and verb.has_lemma("成る"))
    ):
        return None
    note = f"{time.surface} needs no に, which is for clock times and dates."
    return replace_particle(IssueCode.TIME_PARTICLE, word, "", note)


def find_wrong_clock_particle(word: Word) -> Finding | None:
    """七時で起きる → 七時に起きる, and 二時間に勉強する → 二時間勉強する."""
    if word.surface not in ("で", "を", "に"):
        return None
    verb = find_governing_verb(word, across_arguments=True)
    if not verb or not verb.is_in("action_verbs", "timed_verbs") or not is_main_verb(verb):
        return None
    if word.surface != "に" and _CLOCK_PATTERN.search(word.text_before):
        note = "A clock time or a day of the week takes に."
        return replace_particle(IssueCode.TIME_PARTICLE, word, "に", note)
    if word.surface != "に" or not verb.is_in("action_verbs"):
        return None
    if _RANGE_PATTERN.search(word.text_before):
        note = "まで alone means until, and までに sets a deadline."
        return replace_particle(IssueCode.TIME_PARTICLE, word, "", note)
    is_rate = "数詞" in word.next.tags or word.next.is_in("question_words")
    if _DURATION_PATTERN.search(word.text_before) and not is_rate:
        note = "A length of time needs no particle."
        return replace_particle(IssueCode.TIME_PARTICLE, word, "", note)
    return None


def find_topic_on_question_word(word: Word) -> Finding | None:
    """誰は来る → 誰が来る."""
    if not word.is_particle_of("は") or word.text_after.startswith(
        ("とも", "さて", "なく", "無く")
    ):
        return None
    host = word.previous
    is_question_word = host.has_lemma("誰", "何", "どれ", "どちら", "どっち", "何処", "どなた")
    if not (is_question_word or (host.is_noun and host.previous.surface == "どの")):
        return None
    note = "A question word takes が, never は."
    return replace_particle(IssueCode.SUBJECT_PARTICLE, word, "が", note)


def find_doubled_particle(word: Word) -> Finding | None:
    """本をも → 本も."""
    particle = _DOUBLED_PARTICLES.get(word.surface + word.next.surface)
    if (
        not particle
        or not word.previous.is_noun
        or not (word.is_particle and word.next.is_particle)
    ):
        return None
    note = f"{particle} takes the place of が and を, so one particle is enough."
    host = word.previous
    return replace_words(IssueCode.EXTRA_PARTICLE, host, word.next, host.surface + particle, note)


def find_second_object(word: Word) -> Finding | None:
    """友達を本をあげる → 友達に本をあげる, and 日本語を勉強をする → 日本語を勉強する."""
    noun, particle = word.next, word.next.next
    if not word.is_particle_of("を") or not noun.is_noun or not particle.is_particle_of("を"):
        return None
    if "サ変可能" in noun.tags and particle.next.has_lemma("する") and not is_person(word.previous):
        note = "A verb takes one を, so put する straight after its noun."
        return replace_particle(IssueCode.EXTRA_PARTICLE, particle, "", note)
    if word.previous.is_in("tools"):
        return replace_particle(
            IssueCode.VERB_PARTICLE, word, "で", "The tool that you use takes で."
        )
    if is_person(word.previous):
        note = "The person on the receiving end takes に."
        return replace_particle(IssueCode.VERB_PARTICLE, word, "に", note)
    return None


def find_wrong_particle_before_phrase(word: Word) -> Finding | None:
    """歴史を興味がある → 歴史に興味がある, and 家族を一緒に行く → 家族と一緒に行く."""
    if word.is_particle_of("を") and word.text_after.startswith("興味が"):
        note = "What you are interested in takes に."
        return replace_particle(IssueCode.VERB_PARTICLE, word, "に", note)
    is_companion = word.is_particle_of("を", "に") and is_person(word.previous)
    if is_companion and word.text_after.startswith("一緒に"):
        verb = find_governing_verb(word)
        if verb and verb.has_lemma("行く", "来る", "帰る", "住む", "遊ぶ") and is_main_verb(verb):
            note = "The person that you do it with takes と."
            return replace_particle(IssueCode.VERB_PARTICLE, word, "と", note)
    return None


def find_object_of_adjective(word: Word) -> Finding | None:
    """頭を痛いです → 頭が痛いです."""
    if not word.is_particle_of("を"):
        return None
    adjective = word.next.next if word.next.is_in("adverbs") else word.next
    predicate = read_predicate(adjective) if adjective.is_i_adjective else None
    if (
        not predicate
        or predicate.form in (Form.STEM, Form.TE)
        or adjective.is_in("preference_words")
    ):
        return None
    if not is_sentence_final(predicate.last):
        return None
    note = "An adjective takes が, because only verbs take を."
    return replace_particle(IssueCode.SUBJECT_PARTICLE, word, "が", note)


def find_object_of_preference(word: Word) -> Finding | None:
    """寿司を好きです → 寿司が好きです. Natives say it too, so it is a tip."""
    if not word.is_particle_of("を"):
        return None
    adjective = word.next.next if word.next.is_in("adverbs") else word.next
    if not adjective.is_in("preference_words"):
        return None
    last = adjective
    while last.next.is_auxiliary or last.next.has_lemma("ない"):
        last = last.next
    is_negative = adjective.text_after.startswith(("じゃ", "では"))
    if not (is_negative or is_clause_final(last)) or adjective.next.surface == "に":
        return None
    note = f"{adjective.lemma} usually takes が rather than を."
    return replace_particle(IssueCode.PREFERENCE_PARTICLE, word, "が", note)


def _is_noun_in(noun: Word, list_names: tuple[str, ...]) -> bool:
    tests = {"places": is_place, "people": is_person}
    return any(tests[name](noun) if name in tests else noun.is_in(name) for name in list_names)


def _has_other_governor(particle: Word, verb: Word) -> bool:
    """Return whether particle can belong to something other than verb, as in 駅に買いに行く."""
    following = find_conjugated_word(verb).next
    if is_causative_or_passive(verb):
        return True
    if particle.surface == "が" and (verb.is_potential or following.has_lemma("たい")):
        return True
    if is_main_verb(verb) or find_last_auxiliary(verb).text_after.startswith("ことが"):
        return False
    if following.is_verb:
        return not following.is_in("verb_suffixes")
    later_verbs = [
        word
        for word in find_last_auxiliary(verb).iterate_following()
        if word.is_verb and not word.is_in("helper_verbs")
    ]
    if particle.surface == "を":
        return bool(later_verbs) and verb.is_in("manner_verbs")
    if particle.surface == "に" and is_place(particle.previous):
        return following.surface == "に" or any(
            word.is_in("location_verbs") for word in later_verbs
        )
    return bool(later_verbs) or particle.surface == "が"


RULES = (
    find_doubled_particle,
    find_wrong_verb_particle,
    find_de_for_residence,
    find_de_for_existence,
    find_ni_for_event,
    find_ni_after_relative_time,
    find_wrong_clock_particle,
    find_topic_on_question_word,
    find_second_object,
    find_wrong_particle_before_phrase,
    find_object_of_adjective,
    find_object_of_preference,
)

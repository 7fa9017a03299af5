"""Replies when the learner or the partner has not understood the other."""

import re

from hanaseba.dialogue.glossary import find_gloss
from hanaseba.dialogue.lines import Line
from hanaseba.dialogue.message import get_sound
from hanaseba.dialogue.patterns import Matcher
from hanaseba.dialogue.scripts import State
from hanaseba.dialogue.turn import Turn
from hanaseba.japanese.annotation import annotate_text
from hanaseba.japanese.kana import contains_japanese, to_hiragana
from hanaseba.japanese.tokenizer import tokenize_text

_MEANING_QUESTION = re.compile(
    r"(?P<word>[^、。,.!?「」\"]{1,20}?)[」\"]?"
    r"(?:(?:って|とは|というのは)、?(?:何|なに|なん)(?:ですか|でしょうか|のこと|\W|$)"
    r"|(?:って|とは|というのは|は|の|、)、?(?:どういう|どうゆう|どんな|何の|なんの)?(?:意味|いみ)"
    r"|(?:って|は)、?(?:英語|えいご)で(?:何|なん|なに))"
)
_WHAT_IS_QUESTION = re.compile(
    r"(?P<word>[^、。,.!?「」]{2,20})」?は、?(?:何|なに|なん)(?:ですか|\W|$)"
)
# After these, どういう意味 asks about the whole turn.
_PLACEHOLDER_WORD = re.compile(
    "[あえん][っー]?|え[えー]?っ?と|あの[うー]?|す[みい]ません|ごめん(?:なさい)?|[こそ]れ|今の|いまの"
    "|さっきの?|.*(?:質問|しつもん|[言い]って?い?(?:る|た)こと)"
)
_READING_QUESTION = re.compile(
    r"(?P<word>[^、。,.!?「」\"]{1,20}?)[」\"]?(?:って|は|の|、)、?"
    r"(?:[読よ]み(?:方|かた)|(?:何|なん)[てと][読よ]|どう[読よ])"
)
_TRANSLATION_QUESTION = re.compile(
    "(?:は|って)、?(?:日本語|にほんご)で(?:何|なん|なに|どう)|howdo(?:you|i)say", re.IGNORECASE
)
# Three words in a row: one or two are usually a name or a title inside a Japanese sentence.
_ENGLISH_PHRASE = re.compile(r"(?:[A-Za-z']+[ ,]+){2}[a-z']+")
_CONTENT_WORDS = frozenset({"名詞", "動詞", "形容詞", "形状詞", "副詞"})


def answer_repair_request(turn: Turn, matcher: Matcher, state: State) -> bool:
    """Answer a message that is about the conversation itself, and return whether it was one."""
    text = matcher.message.text
    queried_word = _find_queried_word(matcher, turn.memory.question)
    turn.is_slow = matcher.matches("slower")
    if queried_word:
        _explain_word(turn, queried_word, state)
    elif match := _READING_QUESTION.search(text):
        _give_reading(turn, match["word"], state)
    elif _TRANSLATION_QUESTION.search(text.replace(" ", "")):
        turn.say_line(turn.library.phrases.use_dictionary)
        turn.ask_again(state)
    elif turn.memory.last_reply and (turn.is_slow or matcher.matches("repeat")):
        turn.lines.append(turn.memory.last_reply)
    elif _is_english(text):
        if not turn.say_phrase(turn.library.phrases.use_japanese, _choose_hint(turn, state)):
            return False
    elif matcher.matches("not_understood"):
        turn.is_slow = True
        return _simplify_question(turn, state) or suggest_reply(turn, state)
    else:
        return False
    return True


def ask_for_another_reply(turn: Turn, state: State) -> bool:
    """Ask to rephrase, then ask the easier question. Return False once both have been tried."""
    turn.memory.miss_count += 1
    if turn.memory.miss_count == 1 and turn.say_link(turn.library.phrases.rephrase):
        return True
    return _simplify_question(turn, state)


def _simplify_question(turn: Turn, state: State) -> bool:
    if not turn.ask_question([state.easier]):
        return False
    question = turn.lines.pop()
    turn.say_phrase(turn.library.phrases.simplify)
    turn.lines.append(question)
    return True


def suggest_reply(turn: Turn, state: State) -> bool:
    return turn.say_link(turn.library.phrases.suggest, _choose_hint(turn, state))


def _find_queried_word(matcher: Matcher, question: str) -> str | None:
    text = matcher.message.text.replace(" ", "")
    if match := _MEANING_QUESTION.search(text):
        return None if _PLACEHOLDER_WORD.fullmatch(match["word"]) else match["word"]
    # 和室は何ですか asks for a meaning if the partner has just said 和室; 趣味は何ですか does not.
    match = _WHAT_IS_QUESTION.search(text)
    if match and match["word"] in question and not matcher.matches("$vague work"):
        return match["word"]
    return None


def _explain_word(turn: Turn, word: str, state: State) -> None:
    last_reply = turn.memory.last_reply
    gloss = _find_meaning(word, last_reply.jp if last_reply else "")
    captures = {"word": Line(word, word, word)}
    if gloss:
        turn.say_line(turn.library.phrases.meaning, captures | {"gloss": Line(gloss, gloss, gloss)})
    else:
        turn.say_line(turn.library.phrases.unknown_meaning, captures)
    turn.ask_again(state)


def _give_reading(turn: Turn, word: str, state: State) -> None:
    reading = annotate_text(word).reading
    captures = {"word": Line(word, reading, word), "reading": Line(reading, reading, reading)}
    turn.say_line(turn.library.phrases.reading, captures)
    turn.ask_again(state)


def _find_meaning(word: str, context: str) -> str | None:
    """Look word up, preferring the spelling that it has in context, as kana is ambiguous."""
    candidates = [
        token.normalised_form
        for token in tokenize_text(context)
        if token.part_of_speech in _CONTENT_WORDS and get_sound(token) == to_hiragana(word)
    ]
    candidates.append(word)
    content_tokens = [t for t in tokenize_text(word) if t.part_of_speech in _CONTENT_WORDS]
    if len(content_tokens) == 1:
        candidates.append(content_tokens[0].normalised_form)
    return next(filter(None, map(find_gloss, candidates)), None)


def _is_english(text: str) -> bool:
    has_latin_letters = re.search("[A-Za-z]", text) is not None
    return has_latin_letters and (
        not contains_japanese(text) or _ENGLISH_PHRASE.search(text) is not None
    )


def _choose_hint(turn: Turn, state: State) -> dict[str, Line]:
    hints = turn.render_hints(state)
    hint = hints[len(turn.request.history) // 2 % len(hints)]
    return {"hint": Line(hint.jp.rstrip("。"), hint.spoken.rstrip("。"), hint.en)}

"""Decides whether a sentence practises an issue code."""

import re
from collections.abc import Callable, Sequence

from hanaseba.attempts.models import SpeechAttempt
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.japanese.kana import extract_kana, to_hiragana
from hanaseba.japanese.pronunciation import pronounce_reading
from hanaseba.japanese.tokenizer import tokenize_text
from hanaseba.media.schemas import Line
from hanaseba.speech.analysis import MoraVerdict

LinePredicate = Callable[[Line], bool]

# Long enough to have two phrases, and so somewhere to hesitate.
_LONG_SENTENCE = r".{14}"
# Matched against the pronunciation, in katakana with each lengthening as ー.
SOUND_PATTERNS = {
    "geminate": r"ッ",
    "long_vowel": r"ー",
    "moraic_nasal": r"ン",
    "contracted_sound": r"[ャュョ]",
    "skipped_word": _LONG_SENTENCE,
    "unfinished_sentence": _LONG_SENTENCE,
    "pause": _LONG_SENTENCE,
    "restart": _LONG_SENTENCE,
    "slow_speech": _LONG_SENTENCE,
}
# These codes do not name the sound, so it is taken from the learner's attempts.
MORA_ISSUE_CODES = {"consonant", "vowel", "sound", "added_sound", "dropped_sound"}

_POLITE_ENDING = r" (です|ます)/助動詞"
_VERB_PARTICLE = r" [をにがと]/助詞 \S+/動詞"
# Matched against the tokens, each written as " lemma/part of speech".
GRAMMAR_PATTERNS: dict[str, str] = {
    "particle": _VERB_PARTICLE,
    IssueCode.VERB_TE_FORM: r"/動詞 [てで]/助詞",
    IssueCode.VERB_PAST_FORM: r"/動詞 [ただ]/助動詞",
    IssueCode.VERB_POLITE_FORM: r"/動詞 ます/",
    IssueCode.VERB_NEGATIVE_FORM: r"/動詞 (ない/|ます/助動詞 [ぬん]/)",
    IssueCode.VERB_POTENTIAL_FORM: r" (できる|行ける|使える|話せる|飲める|払える|読める|られる)/",
    IssueCode.VERB_PATTERN: r"/動詞 (たい|ながら|すぎる|つもり|こと|[てで]/助詞 (も|くださる))/",
    IssueCode.MISSING_SURU: r"/名詞 する/動詞",
    IssueCode.ADJECTIVE_PAST: r"/形容詞 た/",
    IssueCode.ADJECTIVE_NEGATIVE: r"/形容詞 ない/",
    IssueCode.ADJECTIVE_TE_FORM: r"/形容詞 て/",
    IssueCode.NA_ADJECTIVE_FORM: r"/形状詞 (だ|です)/",
    IssueCode.ADVERB_FORM: r"(/形容詞|/形状詞 だ/助動詞) \S+/動詞",
    IssueCode.COPULA: r"/(名詞|形容詞|形状詞) (だ|です)/助動詞",
    IssueCode.NOUN_MODIFIER: r"(/名詞 の/助詞|/形状詞 だ/助動詞) \S+/名詞",
    IssueCode.DEMONSTRATIVE: r" [こそあど][れの]/(代名詞|連体詞)",
    IssueCode.PLAIN_FORM_IN_CLAUSE: r" と/助詞 思う/|/動詞( た/助動詞)? \S+/名詞",
    IssueCode.VERB_PARTICLE: _VERB_PARTICLE,
    IssueCode.PLACE_PARTICLE: r" (ここ|そこ|どこ|駅|家|店|学校|会社|東京)/\S+ [にでへ]/助詞",
    IssueCode.TIME_PARTICLE: r"(時|半|曜日|日|月)/\S+ (に|から|まで)/助詞",
    IssueCode.SUBJECT_PARTICLE: r"/(名詞|代名詞) [はが]/助詞",
    IssueCode.EXTRA_PARTICLE: r"/(名詞|代名詞) も/助詞",
    IssueCode.EXISTENCE_VERB: r" [がはに]/助詞 (ある|いる)/動詞",
    IssueCode.TRANSITIVITY: r" (開く|開ける|閉まる|閉める|入る|入れる|出す|始まる|始める|壊れる)/",
    IssueCode.STATE_VERB: r" ([てで]/助詞 いる|てる|でる)/",
    IssueCode.TENSE: r" (昨日|明日|先週|来週|去年|来年|さっき)/",
    IssueCode.NEGATIVE_ADVERB: r" (あまり|あんまり|全然|しか|なかなか)/",
    IssueCode.COUNTER: r"[一二三四五六七八九十0-9](/名詞 )?(つ|人|枚|本|個|杯|名)/",
    IssueCode.PREFERENCE_PARTICLE: r" が/助詞 (好き|大好き|嫌い|上手|苦手|得意|欲しい|ほしい)/",
    IssueCode.GIVING_VERB: r" (あげる|くれる|もらう|もらえる)/",
    IssueCode.OWN_NAME_TITLE: r" (申す|さん)/",
    IssueCode.TOO_CASUAL: _POLITE_ENDING,
    IssueCode.TOO_POLITE: rf"^(?!.*({_POLITE_ENDING}| くださる/)).* [よねの]/助詞 \S+/補助記号$",
    IssueCode.HONORIFIC_VERB: r" (いらっしゃる|おっしゃる|召し上がる|なさる|ご覧)/",
    IssueCode.HUMBLE_VERB: r" (申す|伺う|参る|いたす|おる|拝見)/",
    IssueCode.FAMILY_TERM: r" (父|母|兄|姉|弟|妹|両親|家族)/",
}


def create_line_predicate(issue_code: str, attempts: Sequence[SpeechAttempt]) -> LinePredicate:
    """attempts are those in which the learner made this mistake."""
    if sound_pattern := SOUND_PATTERNS.get(issue_code):
        return lambda line: bool(re.search(sound_pattern, _format_pronunciation(line)))
    if grammar_pattern := GRAMMAR_PATTERNS.get(issue_code):
        return lambda line: bool(re.search(grammar_pattern, _format_tokens(line)))
    if issue_code in MORA_ISSUE_CODES:
        missed_morae = _list_missed_morae(attempts)
        return lambda line: any(kana in to_hiragana(line.reading) for kana in missed_morae)
    missed_words = _list_missed_words(issue_code, attempts)
    return lambda line: any(word in line.text for word in missed_words)


def _format_pronunciation(line: Line) -> str:
    """Word by word, because a vowel that begins a word does not lengthen the one before it."""
    readings = (
        "".join(segment.furigana or segment.text for segment in word.segments)
        for phrase in line.phrases
        for word in phrase.words
    )
    return "".join(
        mora
        for reading in readings
        for mora in pronounce_reading(to_hiragana(extract_kana(reading)))
    )


def _format_tokens(line: Line) -> str:
    return "".join(f" {token.lemma}/{token.part_of_speech}" for token in tokenize_text(line.text))


def _list_missed_morae(attempts: Sequence[SpeechAttempt]) -> set[str]:
    return {
        to_hiragana(mora.kana)
        for attempt in attempts
        for mora in attempt.result.morae
        if mora.verdict in (MoraVerdict.SUBSTITUTED, MoraVerdict.DELETED)
    }


def _list_missed_words(issue_code: str, attempts: Sequence[SpeechAttempt]) -> set[str]:
    """A recording's offsets index its target, and a typed answer's suggestion is the right text."""
    words = {
        (attempt.target_text or "")[issue.start_offset : issue.end_offset]
        if attempt.audio_key
        else issue.suggestion
        for attempt in attempts
        for issue in attempt.issues
        if issue.issue_code == issue_code
    }
    return words - {""}

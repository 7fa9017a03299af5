"""How a word joins the noun, verb or adjective that it describes."""

import re

from hanaseba.grammar.finding import Finding, replace_words
from hanaseba.grammar.issue_codes import IssueCode
from hanaseba.grammar.rules.conjugation import ADVERB_NOTE
from hanaseba.grammar.syntax import is_concrete_noun, is_marked_noun, read_predicate, skip_prefix
from hanaseba.grammar.word_lists import get_word_list, get_word_table
from hanaseba.grammar.words import Word
from hanaseba.japanese.conjugation import Form
from hanaseba.japanese.kana import to_hiragana

_BECOMING_PATTERN = re.compile("な(る(?!べく|ほど)|り[また]|っ[たて])")
_EXCESS_PATTERN = re.compile("(すぎ|過ぎ)[るまて]")


def find_wrong_adjective_link(word: Word) -> Finding | None:
    """広いで明るい → 広くて明るい."""
    if not word.is_i_adjective or not word.is_dictionary_form or word.next.surface != "で":
        return None
    following = word.next.next
    if following.surface == "、":
        following = following.next
    if word.has_lemma("ない") or following.is_boundary or following.is_particle:
        return None
    if following.is_auxiliary or following.has_lemma("有る", "御座る", "御", "おじゃる"):
        return None
    note = "An い-adjective joins the next description with くて."
    return replace_words(
        IssueCode.ADJECTIVE_TE_FORM, word, word.next, word.conjugate(Form.TE), note
    )


def find_wrong_na_adjective_link(word: Word) -> Finding | None:
    """親切ときれいです → 親切できれいです."""
    following = word.next.next
    if not word.needs_na or not word.next.is_particle_of("と") or word.has_lemma("意外"):
        return None
    if not (following.is_i_adjective or following.needs_na):
        return None
    if following.next.surface not in ("です", "でし", "な", "だ"):
        return None
    note = "と joins nouns, so a な-adjective joins the next description with で."
    return replace_words(IssueCode.ADJECTIVE_TE_FORM, word, word.next, word.surface + "で", note)


def find_wrong_i_adverb(word: Word) -> Finding | None:
    """早いに起きる → 早く起きる, and 寒いなる → 寒くなる."""
    if not word.is_i_adjective or not word.conjugates_as_adjective or word.has_lemma("ない"):
        return None
    last = word.next if word.next.surface == "に" else word
    verb = last.next
    if word.is_dictionary_form and _EXCESS_PATTERN.match(word.text_after):
        note = "An い-adjective drops its い before すぎる."
        replacement = word.conjugate(Form.STEM)[:-1] + verb.surface
        return replace_words(IssueCode.ADVERB_FORM, word, verb, replacement, note)
    is_verb = verb.is_verb or ("サ変可能" in verb.tags and verb.next.has_lemma("する"))
    becomes = verb.surface in ("なる", "なり", "なっ")
    if not word.is_dictionary_form:
        is_wrong = last is not word and becomes and not word.is_in("manner_adjectives")
    elif last is word:
        is_wrong = becomes or (verb.is_verb and word.is_in("manner_adjectives"))
    else:
        is_wrong = is_verb and not verb.is_in("verbs_after_clause_and_ni")
    if not is_wrong:
        return None
    replacement = word.conjugate(Form.STEM) + verb.surface
    return replace_words(IssueCode.ADVERB_FORM, word, verb, replacement, ADVERB_NOTE)


def find_wrong_na_adverb(word: Word) -> Finding | None:
    """上手なる → 上手になる, and 静かな話す → 静かに話す."""
    if not (word.is_na_adjective or word.is_in("occupations")):
        return None
    verb = word.next
    # 多大なる努力 has the literary copula なる.
    if _BECOMING_PATTERN.match(word.text_after) and not _is_described_noun(verb.next):
        return Finding(
            IssueCode.ADVERB_FORM, word.start, word.end, word.surface + "に", ADVERB_NOTE
        )
    if verb.surface in ("な", "く") and verb.next.is_verb:
        verb = verb.next
    elif not word.is_in("manner_adjectives"):
        return None
    suru = verb.next if "サ変可能" in verb.tags and verb.next.has_lemma("する") else verb
    predicate = read_predicate(suru) if suru.is_verb else None
    if not predicate or predicate.form is Form.STEM or predicate.last.next.is_noun:
        return None
    if verb.has_lemma("過ぎる", "有る", "出す", "出る") or not word.is_na_adjective:
        return None
    replacement = f"{word.surface}に{verb.surface}"
    return replace_words(IssueCode.ADVERB_FORM, word, verb, replacement, ADVERB_NOTE)


def find_extra_link_before_noun(word: Word) -> Finding | None:
    """白いの車 → 白い車, and 買ったの本 → 買った本."""
    predicate = read_predicate(word)
    if not predicate or predicate.form not in (Form.PLAIN, Form.PAST, Form.NEGATIVE):
        return None
    link = predicate.last.next
    noun = link.next
    if link.surface != "の" and not (link.surface == "な" and word.is_i_adjective):
        return None
    is_comparison = link.text_after.startswith(("方が", "ほうが")) and word.is_verb
    # After its subject, 多い ends a clause: 自然が多い町. Alone, it would need 多くの.
    is_exempt = word.is_in("adjectives_used_as_nouns") and not (
        word.has_lemma("多い") and word.previous.is_particle_of("が") and is_concrete_noun(noun)
    )
    if not (is_comparison or _is_described_noun(noun)) or is_exempt:
        return None
    if word.has_lemma("言う") and word.previous.has_lemma("そう", "こう", "ああ"):
        return None
    # 行くの明日だよ and 見るの趣味です drop は after a の that means "the one" or "doing".
    if not word.is_i_adjective and not is_concrete_noun(noun):
        following = skip_prefix(noun).next
        if not following.is_particle_of("は", "を", "が", "に", "で"):
            return None
    note = f"A verb or an い-adjective goes straight before its noun, with no {link.surface}."
    replacement = word.text[word.start : link.start] + noun.surface
    return replace_words(IssueCode.NOUN_MODIFIER, word, noun, replacement, note)


def find_missing_na(word: Word) -> Finding | None:
    """有名の店 → 有名な店, and 親切人 → 親切な人."""
    # After a noun, the word is the end of a compound: 料理上手の.
    if not word.needs_na or (word.previous.is_noun and "副詞可能" not in word.previous.tags):
        return None
    link = word.next.surface if word.next.surface in ("の", "だ", "い") else ""
    noun = word.next.next if link else word.next
    if link == "の" and word.is_in("na_adjectives_with_no"):
        return None
    if word.text_after.startswith("な") or (not link and _can_form_compound(word, noun)):
        return None
    is_noun_like = word.is_in("na_adjectives_used_as_nouns") or link == "だ"
    if not link and "形状詞" not in word.tags:
        is_noun_like = True
    is_described = is_concrete_noun(noun) if is_noun_like else _is_described_noun(noun)
    if not (is_described or (link == "だ" and noun.has_lemma("時"))):
        return None
    note = f"{word.surface} takes な before a noun."
    replacement = f"{word.surface}な{noun.surface}"
    return replace_words(IssueCode.NOUN_MODIFIER, word, noun, replacement, note)


def find_na_after_noun(word: Word) -> Finding | None:
    """日本な料理 → 日本の料理."""
    if word.next.surface != "な" or word.is_na_adjective or "形状詞可能" in word.tags:
        return None
    is_plain_noun = "固有名詞" in word.tags or word.is_in("first_person", "nouns_with_no")
    noun = word.next.next
    if not (is_plain_noun or is_concrete_noun(word)) or not _is_described_noun(noun):
        return None
    # 〜なもんで and 〜なもので give a reason.
    if word.is_in("nouns_used_as_adjectives") or noun.surface in ("もん", "もの"):
        return None
    note = "One noun describes another with の."
    replacement = f"{word.surface}の{noun.surface}"
    return replace_words(IssueCode.NOUN_MODIFIER, word, noun, replacement, note)


def find_pronoun_before_noun(word: Word) -> Finding | None:
    """それ本を → その本を."""
    determiner = get_word_table("determiners").get(word.surface)
    noun = word.next.next if word.next.surface == "の" else word.next
    if not determiner or not is_concrete_noun(noun):
        return None
    if not skip_prefix(noun).next.is_particle_of("は", "を", "が", "に", "で"):
        return None
    note = f"{word.surface} stands alone, and {determiner} goes before a noun."
    return replace_words(IssueCode.DEMONSTRATIVE, word, noun, determiner + noun.surface, note)


def find_determiner_without_noun(word: Word) -> Finding | None:
    """このは → これは."""
    pronoun = get_word_table("pronouns").get(word.surface)
    if not pronoun or not word.next.is_particle_of("は", "を", "が", "です"):
        return None
    note = f"{word.surface} needs a noun after it, and {pronoun} stands alone."
    return replace_words(IssueCode.DEMONSTRATIVE, word, word, pronoun, note)


def find_missing_no(word: Word) -> Finding | None:
    """私名前は → 私の名前は, 机上に → 机の上に and 子供とき → 子供のとき."""
    noun, particle = word.next, word.next.next.surface
    if word.is_in("first_person"):
        # Without a topic before it, 私犬です can be a casual 私は犬です.
        is_predicate = (
            word.previous.surface == "は" and is_concrete_noun(noun) and particle == "です"
        )
        is_missing = is_predicate or (noun.is_in("family", "personal_details") and particle == "は")
    elif noun.surface == "とき":
        is_missing = word.is_in("people", "predicate_nouns")
    else:
        is_position = noun.has_lemma("上", "下", "隣", "後ろ") and "名詞" in noun.tags
        is_missing = word.is_in("things", "places") and is_position and particle == "に"
    if not is_missing:
        return None
    replacement = f"{word.surface}の{noun.surface}"
    return replace_words(
        IssueCode.NOUN_MODIFIER, word, noun, replacement, "Two nouns join with の."
    )


def find_link_after_onaji(word: Word) -> Finding | None:
    """同じな本 → 同じ本."""
    noun = word.next.next
    if (
        not word.has_lemma("同じ")
        or word.next.surface not in ("な", "の")
        or not _is_described_noun(noun)
    ):
        return None
    note = "同じ goes straight before its noun."
    return replace_words(IssueCode.NOUN_MODIFIER, word, noun, word.surface + noun.surface, note)


def _can_form_compound(adjective: Word, noun: Word) -> bool:
    """Speech drops な from loanwords and from some set pairs: シンプル家電, 得意料理."""
    return (
        adjective.is_in("adverbs", "na_adjectives_used_as_prefixes")
        or adjective.surface.endswith("的")
        or adjective.surface + noun.surface in get_word_list("compounds")
        or (
            any(to_hiragana(word.surface) != word.surface for word in (adjective, noun))
            and not adjective.is_in("na_adjectives")
        )
    )


def _is_described_noun(word: Word) -> bool:
    if is_concrete_noun(word):
        return True
    head = skip_prefix(word)
    is_adverbial = "副詞可能" in head.tags and not head.has_lemma(
        "所", "日", "時", "朝", "夜", "夏", "冬"
    )
    if head.tags & {"代名詞", "数詞", "形状詞可能", "サ変形状詞可能"} or is_adverbial:
        return False
    is_possessor = head.is_noun and head.next.is_particle_of("の")
    return (is_marked_noun(word) or is_possessor) and not head.is_in("formal_nouns")


RULES = (
    find_wrong_adjective_link,
    find_wrong_na_adjective_link,
    find_wrong_i_adverb,
    find_wrong_na_adverb,
    find_extra_link_before_noun,
    find_missing_na,
    find_na_after_noun,
    find_missing_no,
    find_link_after_onaji,
    find_pronoun_before_noun,
    find_determiner_without_noun,
)

"""Count the words and word pairs that the grammar checker uses to read kana.

Usage, from server/: python -m fitting.grammar_lexicon DATA_DIRECTORY

Sources: the tuning splits of RealPersonaChat (Yamashita et al., CC BY-SA 4.0) and Tatoeba
(CC BY 2.0 FR), and the readings of open-anki-jlpt-decks (MIT).
"""

import csv
import gzip
import json
from collections import Counter, defaultdict
from itertools import pairwise
from pathlib import Path

import typer

from fitting.text_splits import Split, read_chat_turns, read_tatoeba_sentences
from hanaseba.grammar.lexicon import BOUNDARY_TAG, LEXICON_PATH
from hanaseba.japanese.conjugation import WordClass, can_conjugate, get_word_class
from hanaseba.japanese.kana import contains_kanji, is_kana, normalise_text
from hanaseba.japanese.tokenizer import Token, tokenize_text

# These three keep the file near 1 MB.
_MIN_WORD_COUNT = 4
_MIN_PAIR_COUNT = 3
_MIN_LEMMA_COUNT = 12
# Tatoeba is closer to learners' sentences than chat is, so it is used whole and chat in part.
_CHAT_TURN_STEP = 2

# Normalised form, reading and tag: the spellings of one word share a key.
WordKey = tuple[str, str, str]
_BOUNDARY: WordKey = ("", "", BOUNDARY_TAG)


def get_word_key(token: Token) -> WordKey:
    if token.is_punctuation:
        return _BOUNDARY
    if token.part_of_speech in ("助詞", "助動詞"):
        return token.surface, token.reading, f"{token.surface}/{token.part_of_speech_details[0]}"
    details = "/".join(token.part_of_speech_details[:2])
    # The class matters because 食べ and 話し can precede て, and 飲み cannot.
    is_su_verb = token.conjugation_type == "五段-サ行"
    word_class = token.conjugation_type if is_su_verb else get_word_class(token.conjugation_type)
    tag = f"{token.part_of_speech}/{details}/{token.conjugation_form}/{word_class}"
    return token.normalised_form, token.reading, tag


def read_jlpt_readings(data_directory: Path) -> dict[str, list[str]]:
    readings = defaultdict(list)
    with (data_directory / "text/jlpt_vocabulary.tsv").open(encoding="utf-8") as file:
        for row in csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE):
            if row["level"] in ("N5", "N4") and is_kana(row["reading"]):
                readings[row["word"]].append(row["reading"])
    return readings


def fit_lexicon(data_directory: Path) -> None:
    texts = read_chat_turns(data_directory, Split.TUNING)[::_CHAT_TURN_STEP]
    texts += read_tatoeba_sentences(data_directory, Split.TUNING)
    spellings: dict[WordKey, Counter[str]] = defaultdict(Counter)
    pairs: Counter[tuple[WordKey, WordKey]] = Counter()
    lemmas: Counter[tuple[str, WordClass]] = Counter()
    for text in texts:
        keys = [_BOUNDARY]
        for token in [*tokenize_text(normalise_text(text)), *tokenize_text("。")]:
            key = get_word_key(token)
            if key == keys[-1] == _BOUNDARY:
                continue
            keys.append(key)
            spellings[key][token.surface] += 1
            word_class = get_word_class(token.conjugation_type)
            if word_class and token.part_of_speech in ("動詞", "形容詞"):
                lemmas[token.lemma, word_class] += 1
        pairs.update(pairwise(keys))

    kept_keys = [_BOUNDARY] + [
        key
        for key, counts in spellings.items()
        if counts.total() >= _MIN_WORD_COUNT and key != _BOUNDARY
    ]
    indexes = {key: index for index, key in enumerate(kept_keys)}
    jlpt_readings = read_jlpt_readings(data_directory)
    words = []
    for key in kept_keys:
        surface = "" if key == _BOUNDARY else spellings[key].most_common(1)[0][0]
        kanji_spellings = filter(contains_kanji, spellings[key])
        typed_forms = [key[1], *jlpt_readings.get(surface, []), *kanji_spellings]
        words.append([surface, list(dict.fromkeys(typed_forms)), key[2], spellings[key].total()])
    tag_pairs: Counter[tuple[str, str]] = Counter()
    for (first, second), count in pairs.items():
        tag_pairs[first[2], second[2]] += count
    lexicon = {
        "words": words,
        "word_pairs": sorted(
            [indexes[first], indexes[second], count]
            for (first, second), count in pairs.items()
            if count >= _MIN_PAIR_COUNT and first in indexes and second in indexes
        ),
        "tag_pairs": [[*tags, count] for tags, count in tag_pairs.items()],
        "lemmas": [
            [lemma, "".join(token.reading for token in tokenize_text(lemma)), word_class, count]
            for (lemma, word_class), count in lemmas.most_common()
            if count >= _MIN_LEMMA_COUNT and can_conjugate(lemma, word_class)
        ],
    }
    document = json.dumps(lexicon, ensure_ascii=False, separators=(",", ":"))
    LEXICON_PATH.write_bytes(gzip.compress(document.encode(), mtime=0))


if __name__ == "__main__":
    typer.run(fit_lexicon)

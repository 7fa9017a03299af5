from hanaseba.japanese.tokenizer import tokenize_text


def test_offsets_count_code_points():
    tokens = tokenize_text("😀𠮟った")

    assert [(token.surface, token.start_offset, token.end_offset) for token in tokens] == [
        ("😀", 0, 1),
        ("𠮟っ", 1, 3),
        ("た", 3, 4),
    ]


def test_conjugated_verb_has_its_dictionary_form():
    assert tokenize_text("待って")[0].lemma == "待つ"


def test_text_beyond_the_input_limit_of_sudachi_is_tokenized():
    text = "今日は暑いですね。" * 2500

    assert "".join(token.surface for token in tokenize_text(text)) == text

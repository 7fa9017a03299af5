import pytest


@pytest.fixture
def create_matcher(library, scripted_partner):
    return lambda text, question="": scripted_partner.create_matcher(
        text, library.topics["food"], question
    )


@pytest.mark.parametrize("text", ["飲みます", "飲んだ", "のみたいです", "よくのんでる", "飲める"])
def test_verb_matches_in_any_inflection_and_script(create_matcher, text):
    assert create_matcher(text).matches("飲む")


@pytest.mark.parametrize(
    "text", ["コーヒー", "こーひーです", "ｺｰﾋｰ", "こうひいがすき", "コヒーください"]
)
def test_word_matches_despite_script_and_long_vowel_slips(create_matcher, text):
    assert create_matcher(text).match_pattern("$drink")["it"].jp == "コーヒー"


@pytest.mark.parametrize(
    "text", ["寿司は好きじゃない", "すしはたべません", "寿司、苦手です", "寿司はちょっと…"]
)
def test_negated_word_matches_only_the_negated_term(create_matcher, text):
    matcher = create_matcher(text)
    assert (matcher.matches("$food"), matcher.matches("-$food")) == (False, True)


def test_negation_stays_within_its_clause(create_matcher):
    captures = create_matcher("寿司は好きだけど、納豆は好きじゃない").match_pattern("$food")
    assert captures["it"].jp == "寿司"


@pytest.mark.parametrize("text", ["コーヒーすみません", "コーヒーを飲みませんか"])
def test_apology_and_invitation_are_not_negations(create_matcher, text):
    assert not create_matcher(text).matches("negative")


def test_option_before_yori_is_not_captured(create_matcher):
    assert create_matcher("犬より猫が好き").match_pattern("$animal")["it"].jp == "猫"


@pytest.mark.parametrize(
    ("text", "pattern"), [("日本酒", "$japan"), ("パンダ", "$food"), ("飴", "雨")]
)
def test_part_of_a_longer_word_or_a_homophone_does_not_match(create_matcher, text, pattern):
    assert not create_matcher(text).matches(pattern)


@pytest.mark.parametrize(
    ("text", "pattern", "expected"),
    [
        ("七時半です", "$time", "7時半"),
        ("しちじはんです", "$time", "7時半"),
        ("１１時ごろ", "$time", "11時"),
        ("ふたりです", "$people", "2人"),
        ("さんじゅっぷんぐらい", "$duration", "30分"),
        ("2時間", "$duration", "2時間"),
        ("二十万円です", "$price", "200000円"),
        ("さんまんごせんえん", "$price", "35000円"),
        ("3万5000円です", "$price", "35000円"),
        ("3万5千円です", "$price", "35000円"),
        ("1,500円です", "$price", "1500円"),
    ],
)
def test_quantity_is_read_in_digits_kanji_and_kana(create_matcher, text, pattern, expected):
    assert create_matcher(text).match_pattern(pattern)["it"].jp == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("私はサムです", "サム"), ("はじめまして、田中と申します", "田中"), ("まりあです", "マリア")],
)
def test_name_is_taken_from_an_introduction(create_matcher, text, expected):
    assert create_matcher(text).match_pattern("$name")["it"].jp == expected


@pytest.mark.parametrize("text", ["学生です", "元気です", "わかりました"])
def test_ordinary_word_is_not_a_name(create_matcher, text):
    assert not create_matcher(text).matches("$name")


def test_listed_word_is_not_an_unknown_thing(create_matcher):
    assert not create_matcher("映画です").matches("$thing")


def test_repeating_the_verb_of_an_open_question_does_not_mean_yes(create_matcher):
    assert not create_matcher("読むよ", "何を読む？").matches("yes")


def test_nanimo_is_not_a_question(create_matcher):
    assert not create_matcher("なにもしませんでした").matches("question")


def test_repeating_the_verb_of_the_question_means_yes(create_matcher):
    assert create_matcher("読むよ", "漫画は読む？").matches("yes")


def test_question_is_detected_without_a_question_mark(create_matcher):
    assert create_matcher("トイレはどこ").matches("question")


@pytest.mark.parametrize(
    ("text", "pattern"),
    [
        ("ほんとに？", "本"),
        ("食べたことがあります", "$ingredient $food"),
        ("寒いのは嫌いじゃない", "-寒い"),
    ],
)
def test_lookalike_does_not_match(create_matcher, text, pattern):
    assert not create_matcher(text).matches(pattern)


@pytest.mark.parametrize(
    ("text", "pattern", "expected"),
    [
        ("ともだちときょうとにいった", "$japan_place", "京都"),
        ("金曜日から日曜日までです", "$day", "金曜日から日曜日"),
        ("東京の新宿です", "$japan_place", "新宿"),
        ("友達はコーヒーが好きですが、私は紅茶です", "$drink", "紅茶"),
        ("昨日焼き鳥を食べたから、今日は刺身がいい", "$food", "刺身"),
    ],
)
def test_slot_captures_the_answer_among_several_words(create_matcher, text, pattern, expected):
    assert create_matcher(text).match_pattern(pattern)["it"].jp == expected


def test_category_that_the_question_names_is_not_captured(create_matcher):
    captures = create_matcher("猫の写真が多い", "何の写真が多い？").match_pattern("anything")
    assert captures["it"].jp == "猫"


@pytest.mark.parametrize(
    "text", ["誕生日は十二月三日です", "猫がキーボードの上に乗りました", "プリンターを買いました"]
)
def test_noun_of_an_unrelated_remark_is_not_a_thing(create_matcher, text):
    assert not create_matcher(text, "好きな食べ物は何ですか。").matches("$thing")


@pytest.mark.parametrize(
    "text", ["キッシュです", "母が毎週焼いてくれたキッシュが一番好きです", "よくキッシュを焼きます"]
)
def test_noun_in_an_answer_is_a_thing(create_matcher, text):
    captures = create_matcher(text, "好きな食べ物は何ですか。").match_pattern("$thing")
    assert captures["it"].jp == "キッシュ"


@pytest.mark.parametrize("name", ["Nguyen Van An", "O'Connor", "José García"])
def test_name_in_latin_letters_is_taken_whole(create_matcher, name):
    assert create_matcher(f"{name}と申します").match_pattern("$name")["it"].jp == name


def test_subject_of_a_question_is_not_a_statement(create_matcher):
    statements = create_matcher("政治についてどう思いますか").select_clauses(is_question=False)
    assert statements.message.clauses == ()


def test_object_is_not_the_answer_to_a_question_about_a_place(create_matcher):
    assert not create_matcher("砂糖を入れます", "今、どこに住んでいますか。").matches("$thing")

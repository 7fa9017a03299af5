import pytest

from hanaseba.speech.analysis import SpeechTarget
from hanaseba.speech.manifest import ManifestError, read_manifest


@pytest.fixture
def read_rows(tmp_path):
    def read(content, encoding="utf-8"):
        path = tmp_path / "manifest.tsv"
        path.write_bytes(content.encode(encoding))
        return read_manifest(path)

    return read


@pytest.mark.parametrize(
    "content",
    [
        "audio_path\ttarget_text\na.wav\tはい\n",
        "\ufeffaudio_path\ttarget_text\r\na.wav\tはい\r\n",
        "\nAudio Path\t TARGET_TEXT \n\t\n a.wav \tはい\u3000\t\n\n",
        '"audio_path"\t"target_text"\n"a.wav"\t"はい"',
        "speaker\ttarget_text\taudio_path\ttarget_reading\nken\tはい\ta.wav\n",
    ],
    ids=["plain", "windows", "untidy", "quoted", "other columns"],
)
def test_manifest_as_people_save_it_gives_the_same_row(read_rows, content):
    [row] = read_rows(content)

    assert (row.audio_path, row.build_targets()) == ("a.wav", [SpeechTarget(text="はい")])


def test_empty_target_text_means_free_speech(read_rows):
    assert read_rows("audio_path\ttarget_text\na.wav\t\n")[0].build_targets() == []


@pytest.mark.parametrize("position", ["1", "１", "1.0"])
def test_accent_position_becomes_an_accent_override(read_rows, position):
    [row] = read_rows(
        f"audio_path\ttarget_text\ttarget_reading\taccent_position\na.wav\t飴\tあめ\t{position}\n"
    )

    assert row.build_targets() == [SpeechTarget(text="飴", reading="あめ", accent="あ'め")]


@pytest.mark.parametrize("position", ["high", "-1", "3"])
def test_accent_position_that_is_not_a_mora_of_the_word_is_refused(read_rows, position):
    [row] = read_rows(f"audio_path\ttarget_text\taccent_position\na.wav\t飴\t{position}\n")

    with pytest.raises(ValueError, match="accent_position"):
        row.build_targets()


def test_row_with_more_cells_than_the_header_is_refused(read_rows):
    [row] = read_rows("audio_path\ttarget_text\na.wav\t\tはい\n")

    with pytest.raises(ManifestError, match="line 2 has more cells"):
        row.build_targets()


@pytest.mark.parametrize("content", ["", "audio_path,target_text\n", "a.wav\tはい\n"])
def test_manifest_without_a_tab_separated_header_is_refused(read_rows, content):
    with pytest.raises(ManifestError, match="tab-separated header"):
        read_rows(content)


@pytest.mark.parametrize("encoding", ["shift_jis", "utf-16"])
def test_manifest_in_another_encoding_is_refused(read_rows, encoding):
    with pytest.raises(ManifestError, match="UTF-8"):
        read_rows("audio_path\ttarget_text\na.wav\tはい\n", encoding)


def test_unclosed_quote_is_refused_instead_of_swallowing_rows(read_rows):
    with pytest.raises(ManifestError, match="quoting"):
        read_rows('audio_path\ttarget_text\na.wav\t"はい\nb.wav\tいいえ\n')

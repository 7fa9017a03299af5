export const LICENCE_URLS = {
  "Apache 2.0": "https://www.apache.org/licenses/LICENSE-2.0",
  "BSD 3-Clause": "https://opensource.org/license/bsd-3-clause",
  CC0: "https://creativecommons.org/publicdomain/zero/1.0/",
  "CC BY 2.0 FR": "https://creativecommons.org/licenses/by/2.0/fr/",
  "CC BY 3.0": "https://creativecommons.org/licenses/by/3.0/",
  "CC BY 4.0": "https://creativecommons.org/licenses/by/4.0/",
  "CC BY-SA 4.0": "https://creativecommons.org/licenses/by-sa/4.0/",
  "CDLA-Sharing 1.0": "https://cdla.dev/sharing-1-0/",
  MIT: "https://opensource.org/license/mit",
  "SIL OFL 1.1": "https://openfontlicense.org/open-font-license-official-text/",
};

type Credit = { name: string; creator: string; licence: keyof typeof LICENCE_URLS };

const MMDAGENT = "MMDAgent Project Team, Nagoya Institute of Technology";

export const CREDIT_GROUPS: { title: string; credits: Credit[] }[] = [
  {
    title: "Dictionaries",
    credits: [
      {
        name: "JMdict and KANJIDIC2",
        creator: "© Electronic Dictionary Research and Development Group (EDRDG)",
        licence: "CC BY-SA 4.0",
      },
      { name: "Sudachi and SudachiDict", creator: "Works Applications", licence: "Apache 2.0" },
      {
        name: "Open JTalk’s dictionary",
        creator:
          "Nara Institute of Science and Technology, the UniDic Consortium and Nagoya Institute of Technology",
        licence: "BSD 3-Clause",
      },
      { name: "Kanjium pitch accents", creator: "Uros O.", licence: "CC BY-SA 4.0" },
      {
        name: "JLPT word lists",
        creator: "open-anki-jlpt-decks, from tanos.co.uk",
        licence: "MIT",
      },
    ],
  },
  {
    title: "Voices",
    credits: [
      {
        name: "tohoku-f01",
        creator: "Ito-Nose Laboratory, Tohoku University",
        licence: "CC BY 4.0",
      },
      { name: "Takumi", creator: MMDAGENT, licence: "CC BY 3.0" },
      { name: "Mei, with pitch and speed adjusted", creator: MMDAGENT, licence: "CC BY 3.0" },
      {
        name: "Open JTalk and HTS Engine",
        creator: "Nagoya Institute of Technology and Tokyo Institute of Technology",
        licence: "BSD 3-Clause",
      },
      { name: "pyopenjtalk-plus", creator: "Ryuichi Yamamoto and tsukumijima", licence: "MIT" },
    ],
  },
  {
    title: "Speech models",
    credits: [
      { name: "pydomino", creator: "Dwango Media Village", licence: "MIT" },
      { name: "SwiftF0", creator: "Lars Nieradzik", licence: "MIT" },
    ],
  },
  {
    title: "Used to tune and test feedback",
    credits: [
      { name: "Common Voice", creator: "Mozilla and its volunteers", licence: "CC0" },
      { name: "Word recordings", creator: "Tofugu and WaniKani", licence: "CC BY-SA 4.0" },
      { name: "RealPersonaChat", creator: "Yamashita et al.", licence: "CC BY-SA 4.0" },
      { name: "Tatoeba sentences", creator: "Tatoeba contributors", licence: "CC BY 2.0 FR" },
      { name: "CoCoA-MT", creator: "Amazon Science", licence: "CDLA-Sharing 1.0" },
    ],
  },
  {
    title: "Type and icons",
    credits: [
      { name: "Noto Sans JP", creator: "Adobe and Google", licence: "SIL OFL 1.1" },
      { name: "Material Design Icons", creator: "Pictogrammers", licence: "Apache 2.0" },
    ],
  },
];

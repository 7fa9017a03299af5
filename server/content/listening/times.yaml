# Times of day. The learner chooses by en.
- options:
    - { jp: 1時です。, reading: いちじです。, en: "1:00" }
    - { jp: 7時です。, reading: しちじです。, en: "7:00" }
    - { jp: 8時です。, reading: はちじです。, en: "8:00" }
  note: Ichiji, shichiji and hachiji differ only at the start.
- options:
    - { jp: 4時です。, reading: よじです。, en: "4:00" }
    - { jp: 5時です。, reading: ごじです。, en: "5:00" }
    - { jp: 9時です。, reading: くじです。, en: "9:00" }
  note: 4 o’clock is yoji and 9 o’clock is kuji.
- options:
    - { jp: 6時です。, reading: ろくじです。, en: "6:00" }
    - { jp: 9時です。, reading: くじです。, en: "9:00" }
    - { jp: 10時です。, reading: じゅうじです。, en: "10:00" }
- options:
    - { jp: 2時です。, reading: にじです。, en: "2:00" }
    - { jp: 12時です。, reading: じゅうにじです。, en: "12:00" }
    - { jp: 11時です。, reading: じゅういちじです。, en: "11:00" }
- options:
    - { jp: 3時です。, reading: さんじです。, en: "3:00" }
    - { jp: 3時半です。, reading: さんじはんです。, en: "3:30" }
    - { jp: 3時3分です。, reading: さんじさんぷんです。, en: "3:03" }
  note: Han means half past.
- options:
    - { jp: 7時半です。, reading: しちじはんです。, en: "7:30" }
    - { jp: 1時半です。, reading: いちじはんです。, en: "1:30" }
    - { jp: 8時半です。, reading: はちじはんです。, en: "8:30" }
- options:
    - { jp: 9時15分です。, reading: くじじゅうごふんです。, en: "9:15" }
    - { jp: 9時50分です。, reading: くじごじゅっぷんです。, en: "9:50" }
    - { jp: 9時5分です。, reading: くじごふんです。, en: "9:05" }
- options:
    - { jp: 4時10分です。, reading: よじじゅっぷんです。, en: "4:10" }
    - { jp: 4時20分です。, reading: よじにじゅっぷんです。, en: "4:20" }
    - { jp: 4時12分です。, reading: よじじゅうにふんです。, en: "4:12" }
  note: Fun turns into pun after 1, 3, 4, 6, 8 and 10.
- options:
    - { jp: 6時14分です。, reading: ろくじじゅうよんぷんです。, en: "6:14" }
    - { jp: 6時40分です。, reading: ろくじよんじゅっぷんです。, en: "6:40" }
    - { jp: 6時4分です。, reading: ろくじよんぷんです。, en: "6:04" }
- options:
    - { jp: 10時1分です。, reading: じゅうじいっぷんです。, en: "10:01" }
    - { jp: 10時6分です。, reading: じゅうじろっぷんです。, en: "10:06" }
    - { jp: 10時8分です。, reading: じゅうじはっぷんです。, en: "10:08" }
- options:
    - { jp: 5時45分です。, reading: ごじよんじゅうごふんです。, en: "5:45" }
    - { jp: 4時45分です。, reading: よじよんじゅうごふんです。, en: "4:45" }
    - { jp: 5時40分です。, reading: ごじよんじゅっぷんです。, en: "5:40" }
- options:
    - { jp: 午前8時です。, reading: ごぜんはちじです。, en: "8:00 am" }
    - { jp: 午後8時です。, reading: ごごはちじです。, en: "8:00 pm" }
    - { jp: 午後7時です。, reading: ごごしちじです。, en: "7:00 pm" }
  note: Gozen is before noon and gogo is after it.
- options:
    - { jp: 午前11時半です。, reading: ごぜんじゅういちじはんです。, en: "11:30 am" }
    - { jp: 午後11時半です。, reading: ごごじゅういちじはんです。, en: "11:30 pm" }
    - { jp: 午後1時半です。, reading: ごごいちじはんです。, en: "1:30 pm" }

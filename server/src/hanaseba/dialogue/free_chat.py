"""Moves through the questions of the free-chat topics."""

import random
from dataclasses import dataclass, replace

from hanaseba.dialogue.patterns import Matcher
from hanaseba.dialogue.questions import asks_about_past
from hanaseba.dialogue.repair import ask_for_another_reply
from hanaseba.dialogue.scripts import SAME_STATE, Rule, Topic, TopicState, get_next_state
from hanaseba.dialogue.turn import Turn, find_rule
from hanaseba.japanese.level import Level


@dataclass(frozen=True)
class FreeChat:
    turn: Turn

    @property
    def script(self) -> Topic:
        return self.turn.library.topics[self.turn.memory.script_slug]

    @property
    def state(self) -> TopicState:
        return self.script.states[self.turn.memory.state_name]

    def open_conversation(self) -> None:
        self.turn.say_phrase(self.turn.library.phrases.greeting)
        self._start_topic(self.turn.library.get_topic(self.turn.request.settings.topic_slug))

    def answer_message(self, matcher: Matcher) -> None:
        if matcher.matches("goodbye"):
            self.turn.say_phrase(self.turn.library.phrases.goodbye)
            self.turn.is_over = True
        elif matcher.matches("change_topic"):
            self._accept_topic_change(matcher)
        else:
            self._react_and_continue(matcher)

    def wind_up(self) -> None:
        self.turn.say_line(self.turn.library.phrases.chat_wind_up)

    def _accept_topic_change(self, matcher: Matcher) -> None:
        topic = self._find_mentioned_topic(matcher)
        self.turn.say_link(self.turn.library.phrases.topic_accepted)
        self._start_topic(topic or self._choose_next_topic())

    def _react_and_continue(self, matcher: Matcher) -> None:
        reactions = self.turn.library.reactions
        statements = matcher.select_clauses(is_question=False)
        questions = matcher.select_clauses(is_question=True)
        rule = self._apply_first_rule(reactions.chat_first, statements)
        if rule is None and not self._is_digression(statements):
            rule = self._apply_first_rule(self.state.replies, statements)
        new_topic = None if rule else self._find_mentioned_topic(matcher)
        if new_topic and (rule := self._answer_first_question(new_topic, statements)):
            new_topic = None
        is_answer = rule is not None
        if rule is None and not self._apply_first_rule(reactions.chat_asides, statements):
            rule = self._react_to_remark(statements)
        if questions.message.clauses:
            # In 元気です。あなたは？ the statement says what is being asked.
            is_about_statement = not is_answer and questions.matches("bare_ask_back")
            subject = matcher if is_about_statement else questions
            new_topic = self._answer_question(subject, has_reacted=rule is not None) or new_topic

        if new_topic:
            self._follow_topic(new_topic, matcher)
        elif rule:
            self._advance_state(rule, is_answer=is_answer)
        elif self.turn.lines:
            self._return_to_question()
        elif not ask_for_another_reply(self.turn, self.state):
            self._change_topic(self.turn.library.phrases.move_on)

    def _is_digression(self, statements: Matcher) -> bool:
        """Whether the learner changed the subject. 猫が好き is no answer to ゲームはする？"""
        if statements.matches("digression"):
            return True
        match = find_rule(self.state.replies, statements)
        if match and match.captures:
            return False
        if statements.matches("story") and not asks_about_past(statements.question):
            return statements.is_off_topic
        return (
            statements.matches("unprompted_remark")
            and self._find_mentioned_topic(statements) is not None
        )

    def _react_to_remark(self, statements: Matcher) -> Rule | None:
        """React to statements that no rule of the question took."""
        remark = statements.keep_clauses(statements.list_own_clauses())
        if not statements.message.is_long:
            return self._apply_first_rule(self.turn.library.reactions.chat, remark)
        # A long remark makes its point last, and a negation in it is not a no.
        conclusion = replace(remark.keep_clauses(remark.message.clauses[-1:]), question="")
        rule = self._apply_first_rule(self.turn.library.reactions.chat, conclusion)
        if rule is None:
            self.turn.say_phrase(self.turn.library.phrases.acknowledgement)
        return rule

    def _answer_first_question(self, topic: Topic, statements: Matcher) -> Rule | None:
        """Enter topic without asking if its first question is answered already: ジャズが好き."""
        state_name, state = next(iter(topic.states.items()))
        question = self.turn.render_variants(state.ask, {})[state.ask[-1]].jp
        own_statements = statements.keep_clauses(statements.list_own_clauses())
        statements = replace(own_statements, question=question)
        match = find_rule(state.replies, statements)
        if match is None or not statements.matches("volunteered_answer"):
            return None
        self.turn.enter_state(topic.slug, state_name)
        return self._apply_first_rule([match.rule], statements)

    def _follow_topic(self, topic: Topic, matcher: Matcher) -> None:
        if not self.turn.lines:
            captures = matcher.match_pattern(f"{topic.keywords} anything")
            self.turn.say_link(self.turn.library.phrases.topic_noticed, captures)
        # Someone who has mentioned a brother is not asked whether they have one.
        first_name, *later_names = topic.states
        statements = matcher.select_clauses(is_question=False)
        is_known = find_rule(topic.states[first_name].replies, statements) is not None
        names = [name for name in later_names if is_known and topic.states[name].asked]
        if names:
            self.turn.enter_state(topic.slug, first_name)
        self._ask_state(topic, names[0] if names else first_name)

    def _change_topic(self, link: list[str]) -> None:
        self.turn.say_link(link)
        self._start_topic(self._choose_next_topic())

    def _apply_first_rule(self, rules: list[Rule], matcher: Matcher) -> Rule | None:
        match = find_rule(rules, matcher)
        if match is None:
            return None
        self.turn.record_match(match)
        self.turn.say_new_line(match.rule.say, match.captures)
        return match.rule

    def _volunteer_answer(self) -> None:
        """Share the persona's own answer now and then, so that the chat is not an interview."""
        # Beginners get shorter turns. Both intervals were chosen by reading whole sessions.
        interval = 3 if self.turn.request.settings.level is Level.BEGINNER else 2
        has_spoken_of_self = any("私" in line.jp for line in self.turn.lines)
        if len(self.turn.memory.visited_states) % interval == 0 and not has_spoken_of_self:
            self.turn.say_new_line([self.state.answer])

    def _answer_question(self, questions: Matcher, *, has_reacted: bool) -> Topic | None:
        """Answer as the persona, and return the other topic that the question raised, if any."""
        persona_match = find_rule(self.turn.library.persona.answers, questions)
        if persona_match:
            self.turn.say_line(persona_match.rule.say, persona_match.captures)
            return None
        for topic in [self.script, *self.turn.library.topics.values()]:
            for state_name, state in topic.states.items():
                if state.asked and questions.matches(state.asked):
                    self._give_answer(state)
                    is_new = topic is not self.script and not self.turn.has_visited(
                        topic.slug, state_name
                    )
                    return topic if is_new else None
        # 政治についてどう思う has a subject of its own, and does not return the question.
        if questions.matches("ask_back") and (
            not questions.is_off_topic or questions.matches("ask_advice")
        ):
            self._give_answer(self.state)
        elif opinion := find_rule(self.turn.library.persona.opinions, questions):
            self.turn.say_line(opinion.rule.say, opinion.captures)
        elif has_reacted or questions.matches("open_question"):
            self.turn.say_phrase(self.turn.library.phrases.unknown_answer)
        return None

    def _give_answer(self, state: TopicState) -> None:
        if not self.turn.say_new_line([state.answer]):
            self.turn.say_phrase(self.turn.library.phrases.said_before)
            self.turn.say_line([state.answer])

    def _return_to_question(self) -> None:
        phrases = self.turn.library.phrases
        if not self.turn.ask_again(self.state) and not self.turn.say_link(phrases.your_turn):
            self._change_topic(phrases.topic_change)

    def _advance_state(self, rule: Rule, *, is_answer: bool) -> None:
        if rule.next == SAME_STATE:
            if not self.turn.keep_last_line_as_question():
                self._return_to_question()
            return
        state_name = get_next_state(list(self.script.states), self.turn.memory.state_name, rule)
        state = self.script.states.get(state_name)
        # A question that the learner cannot put to the persona follows on from the one before.
        if state is None or not (is_answer or state.asked):
            self._change_topic(self.turn.library.phrases.topic_change)
            return
        if is_answer:
            self._volunteer_answer()
        self._ask_state(self.script, state_name)

    def _start_topic(self, topic: Topic) -> None:
        self._ask_state(topic, next(iter(topic.states)))

    def _ask_state(self, topic: Topic, state_name: str) -> None:
        self.turn.enter_state(topic.slug, state_name)
        self.turn.ask_again(self.state)

    def _list_new_topics(self) -> list[Topic]:
        return [
            topic
            for topic in self.turn.library.topics.values()
            if not self.turn.has_visited(topic.slug, next(iter(topic.states)))
        ]

    def _find_mentioned_topic(self, matcher: Matcher) -> Topic | None:
        if matcher.matches(self.script.keywords) and not matcher.matches("digression change_topic"):
            return None
        clauses = matcher.message.clauses
        if matcher.message.is_long and not matcher.matches("digression change_topic"):
            clauses = clauses[-1:]
        # 弟はアメリカに行く is about family before travel.
        subjects = [
            replace(clause, end=morpheme.start)
            for clause in clauses
            for morpheme in matcher.message.list_morphemes(clause.start, clause.end)
            if morpheme.token.surface == "は" and clause not in matcher.list_own_clauses()
        ]
        for candidates in (matcher.keep_clauses(subjects), matcher.keep_clauses(clauses)):
            for topic in self._list_new_topics():
                if candidates.matches(topic.keywords):
                    return topic
        return None

    def _choose_next_topic(self) -> Topic:
        """Prefer a topic that uses a due word, then one that follows on from the current topic."""
        request = self.turn.request
        topics = self._list_new_topics() or [self.script]
        random.Random(request.settings.seed).shuffle(topics)

        def rank_topic(topic: Topic) -> tuple[bool, bool]:
            questions = "".join(line for state in topic.states.values() for line in state.ask)
            has_due_word = any(len(word) > 1 and word in questions for word in request.due_words)
            return has_due_word, topic.slug in self.script.related

        return max(topics, key=rank_topic)

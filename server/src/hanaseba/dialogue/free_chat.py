"""Moves through the questions of the free-chat topics."""

import random
from dataclasses import dataclass

from hanaseba.dialogue.patterns import Matcher
from hanaseba.dialogue.repair import ask_for_another_reply
from hanaseba.dialogue.scripts import END_STATE, Rule, Topic, TopicState, get_next_state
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
        self.turn.say_phrase(self.turn.library.phrases.topic_accepted)
        self._start_topic(topic or self._choose_next_topic())

    def _react_and_continue(self, matcher: Matcher) -> None:
        statements = matcher.select_clauses(is_question=False)
        questions = matcher.select_clauses(is_question=True)
        is_digression = matcher.matches("digression")
        rule = None if is_digression else self._react(self.state.replies, statements)
        is_on_topic = rule is not None
        rule = rule or self._react(self.turn.library.reactions.chat, statements)
        new_topic = None if is_on_topic else self._find_mentioned_topic(matcher)
        if questions.message.clauses:
            new_topic = self._answer_question(questions, has_reacted=rule is not None) or new_topic
        elif rule and is_on_topic:
            self._volunteer_answer()

        if new_topic:
            if not self.turn.lines:
                self.turn.say_phrase(self.turn.library.phrases.topic_accepted)
            self._start_topic(new_topic)
        elif rule:
            self._advance(rule)
        elif self.turn.lines or self._react(self.turn.library.reactions.chat_asides, matcher):
            self._return_to_question()
        elif not ask_for_another_reply(self.turn, self.state):
            self.turn.say_phrase(self.turn.library.phrases.move_on)
            self._start_topic(self._choose_next_topic())

    def _react(self, rules: list[Rule], matcher: Matcher) -> Rule | None:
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
        if questions.matches("ask_back"):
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
        if self.turn.ask_again(self.state):
            return
        if not self.turn.say_phrase(self.turn.library.phrases.your_turn):
            self._start_topic(self._choose_next_topic())

    def _advance(self, rule: Rule) -> None:
        state_names = list(self.script.states)
        state_name = get_next_state(state_names, self.turn.memory.state_name, rule)
        if state_name != END_STATE and not self.turn.has_visited(self.script.slug, state_name):
            self._ask_state(self.script, state_name)
            return
        if not self.turn.request.should_wind_up:
            self.turn.say_phrase(self.turn.library.phrases.topic_change)
        self._start_topic(self._choose_next_topic())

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
        return next((t for t in self._list_new_topics() if matcher.matches(t.keywords)), None)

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

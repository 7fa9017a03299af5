"""Moves through the states of a scenario."""

from dataclasses import dataclass

from hanaseba.dialogue.lines import join_lines, list_placeholders
from hanaseba.dialogue.patterns import Matcher
from hanaseba.dialogue.repair import ask_for_another_reply, suggest_reply
from hanaseba.dialogue.scripts import END_STATE, Scenario, ScenarioState, get_next_state
from hanaseba.dialogue.turn import RuleMatch, Turn, find_rule

_QUESTION_INTENT_PREFIX = "ask_"


@dataclass(frozen=True)
class RolePlay:
    turn: Turn
    script: Scenario

    @property
    def state(self) -> ScenarioState:
        return self.script.states[self.turn.memory.state_name]

    def open_conversation(self) -> None:
        self.turn.say_line(self.script.opening)
        self.turn.enter_state(self.script.slug, next(iter(self.script.states)))
        self.turn.ask_question(self.state.ask)

    def answer_message(self, matcher: Matcher) -> None:
        if revision := self._find_revision(matcher):
            self._apply_aside(revision)
            self._ask_current_question()
            return
        # コーヒーはいくらですか asks a side question; it does not order coffee.
        aside = self._find_side_question(matcher.select_clauses(is_question=True))
        is_question_last = aside is not None and not matcher.message.clauses[0].is_question
        if aside:
            self._answer_side_questions(aside, matcher.select_clauses(is_question=True))
            matcher = matcher.select_clauses(is_question=False)
        reply = find_rule(self.state.replies, matcher)
        if reply:
            if aside is None and self._has_unanswered_question(matcher):
                self.turn.say_phrase(self.turn.library.phrases.unknown_answer)
            self._apply_reply(reply, matcher)
            if is_question_last:
                self._move_side_answer()
            return
        if aside is None:
            aside = find_rule(
                [*self.script.anytime, *self.turn.library.reactions.scenario], matcher
            )
            if aside is None:
                self._handle_miss()
                return
            self._apply_aside(aside)
        if aside.rule.next:
            self._move_to_state(aside.rule.next, matcher)
        else:
            self._ask_current_question()

    def wind_up(self) -> None:
        self.turn.say_line(self.turn.library.phrases.scenario_wind_up)

    def _find_revision(self, matcher: Matcher) -> RuleMatch | None:
        """Return the earlier rule whose remembered value the learner changes: やっぱり紅茶で."""
        if not matcher.matches("revision"):
            return None
        current_reply = find_rule(self.state.replies, matcher)
        if current_reply and current_reply.captures:
            return None
        rules = [
            rule
            for state in self.script.states.values()
            for rule in state.replies
            if rule.remember in self.turn.memory.slots and rule.next is None
        ]
        match = find_rule(rules, matcher)
        # $name matches almost any unknown word, such as ホット.
        return match if match and "name" not in match.captures else None

    def _find_side_question(self, questions: Matcher) -> RuleMatch | None:
        """Return the anytime rule for questions, unless the current state expects them."""
        rules = [rule for rule in self.state.replies if _QUESTION_INTENT_PREFIX in rule.when]
        if find_rule(rules, questions):
            return None
        return find_rule(self.script.anytime, questions)

    def _answer_side_questions(self, aside: RuleMatch, questions: Matcher) -> None:
        """Answer each question in one line, because _move_side_answer moves only the first."""
        matches = [
            self._find_side_question(questions.keep_clauses([clause]))
            for clause in questions.message.clauses
        ]
        matches_by_pattern = {match.rule.when: match for match in [*matches, aside] if match}
        for match in matches_by_pattern.values():
            self._apply_aside(match)
        self.turn.lines[:] = [join_lines(self.turn.lines)]

    def _has_unanswered_question(self, matcher: Matcher) -> bool:
        questions = matcher.select_clauses(is_question=True)
        statements = matcher.select_clauses(is_question=False)
        return (
            questions.matches("open_question+!okay")
            and find_rule(self.state.replies, questions) is None
            and find_rule(self.state.replies, statements) is not None
        )

    def _move_side_answer(self) -> None:
        """Answer in the learner's order: the reaction, the side answer, then the next question."""
        lines = self.turn.lines
        lines.insert(-1, lines.pop(0))

    def _apply_aside(self, match: RuleMatch) -> None:
        self.turn.record_match(match)
        self.turn.say_line(match.rule.say, match.captures)

    def _apply_reply(self, match: RuleMatch, matcher: Matcher) -> None:
        self._apply_aside(match)
        state_name = self.turn.memory.state_name
        next_state = get_next_state(list(self.script.states), state_name, match.rule)
        if next_state != state_name:
            self._move_to_state(next_state, matcher)
        elif not self.turn.keep_last_line_as_question():
            self._ask_current_question()

    def _move_to_state(self, state_name: str, matcher: Matcher) -> None:
        if state_name == END_STATE:
            self.turn.is_over = True
            return
        is_first_visit = not self.turn.has_visited(self.script.slug, state_name)
        self.turn.enter_state(self.script.slug, state_name)
        # Only the first rule is tried: the later ones, such as yes, answer the unasked question.
        early_reply = find_rule(self.state.replies[:1], matcher)
        if early_reply and is_first_visit and self.state.may_be_answered_early:
            # A bare acknowledgement would only repeat the one just said.
            say = [line for line in early_reply.rule.say if list_placeholders(line)]
            rule = early_reply.rule.model_copy(update={"say": say})
            self._apply_reply(RuleMatch(rule, early_reply.captures), matcher)
        elif not self.turn.ask_question(self.state.ask):
            self._ask_current_question()

    def _ask_current_question(self) -> None:
        if not self.turn.ask_again(self.state) and not self.turn.request.should_wind_up:
            self.turn.say_line(self.state.ask)

    def _handle_miss(self) -> None:
        if ask_for_another_reply(self.turn, self.state) or suggest_reply(self.turn, self.state):
            return
        self._ask_current_question()

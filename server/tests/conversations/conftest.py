import pytest

from tests.conversations.helpers import FREE_SCENARIO, PAID_SCENARIO, ModelPartner


@pytest.fixture(autouse=True)
def attach_scenarios_to_test_course(services, monkeypatch):
    scenarios = services.dialogue_library.scenarios
    for slug, unit_slug in {
        FREE_SCENARIO: "free",
        PAID_SCENARIO: "paid",
        "weekend-plans": "paid",
    }.items():
        scenario = scenarios[slug].model_copy(update={"unit_slug": unit_slug})
        monkeypatch.setitem(scenarios, slug, scenario)


@pytest.fixture
def model_partner(services, monkeypatch):
    partner = ModelPartner()
    for name in ("is_scripted", "generate_reply", "translate_text"):
        monkeypatch.setattr(services.partner, name, getattr(partner, name))
    return partner

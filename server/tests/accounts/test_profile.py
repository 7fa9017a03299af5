from tests.factories import PROFILE


def test_profile_is_null_before_onboarding(learner):
    assert learner.get("/profile").json() is None


def test_second_save_updates_the_same_profile(learner):
    created = learner.put("/profile", json=PROFILE).json()
    learner.put("/profile", json=PROFILE | {"register": "casual", "displayName": " 𠮟🙂 "})
    assert learner.get("/profile").json() == created | {"register": "casual", "displayName": "𠮟🙂"}


def test_unknown_time_zone_is_refused(learner):
    response = learner.put("/profile", json=PROFILE | {"timezone": "Mars/Olympus"})
    assert response.json()["message"] == "We don't recognise that time zone."

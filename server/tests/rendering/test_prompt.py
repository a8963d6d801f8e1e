import pytest

from morrow.portraits.rules import Variant
from morrow.rendering.prompt import INVARIANTS, build_prompt
from tests.factories import build_week_summary


def test_prompt_does_not_depend_on_week_id():
    assert build_prompt(build_week_summary()) == build_prompt(build_week_summary())


@pytest.mark.parametrize("variant", Variant)
def test_every_variant_states_what_stays_unchanged(variant):
    assert INVARIANTS in build_prompt(build_week_summary(variant=variant))


@pytest.mark.parametrize("variant", Variant)
def test_every_variant_is_aged_by_the_horizon(variant):
    assert "aged by 5 years." in build_prompt(build_week_summary(variant=variant, horizon_years=5))


def test_prediction_states_the_weeks_figures():
    prompt = build_prompt(build_week_summary(avg_sleep_h=6.5, exercise_min_total=90))

    assert "6.5 hours of sleep a night, 90 minutes of exercise" in prompt


@pytest.mark.parametrize("variant", [Variant.WORST, Variant.BEST])
def test_worst_and_best_omit_the_weeks_figures(variant):
    assert "hours of sleep" not in build_prompt(build_week_summary(variant=variant))


@pytest.mark.parametrize(
    ("ratios", "expected_effect"),
    [
        ({"sleep_ratio": -1}, "heavy eyelids"),
        ({"sleep_ratio": -0.3}, "faint shadows"),
        ({"sleep_ratio": 0}, "calm eyes"),
        ({"sleep_ratio": 1}, "alert eyes"),
        ({"exercise_ratio": 1}, "upright posture"),
        ({"water_ratio": -1}, "slightly dry skin"),
    ],
)
def test_each_habit_ratio_selects_its_effect(ratios, expected_effect):
    assert expected_effect in build_prompt(build_week_summary(**ratios))


@pytest.mark.parametrize(
    ("completeness", "expected_text"),
    [(0, "radius of 1.00%"), (0.75, "radius of 0.25%"), (1, "Keep the image sharp")],
)
def test_blur_is_proportional_to_the_missing_logs(completeness, expected_text):
    assert expected_text in build_prompt(build_week_summary(completeness=completeness))

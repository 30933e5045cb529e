import pytest
from django.contrib import admin
from django.urls import reverse
from django.utils.formats import date_format

from diary.tests.helpers import post_consent
from privacy.models import DeletionRequest
from privacy.tests.helpers import post_feedback, share_all_data

ADD_DELETION_REQUEST_URL = "/admin/privacy/deletionrequest/add/"


def get_console_urls():
    """Return the list page of every model in the console, and the page of each record."""
    urls = []
    for model in admin.site._registry:
        prefix = f"admin:{model._meta.app_label}_{model._meta.model_name}"
        urls.append(reverse(f"{prefix}_changelist"))
        urls += [reverse(f"{prefix}_change", args=[record.pk]) for record in model.objects.all()]
    return urls


def test_no_page_shows_an_email_placement_date_or_result(
    admin_client, user, user_client, placement_date
):
    share_all_data(user_client, placement_date)
    private_values = [
        user.email,
        placement_date.isoformat(),
        date_format(placement_date),
        user.prediction.profile,
        user.prediction.get_profile_display(),
    ]

    for url in get_console_urls():
        response = admin_client.get(url, follow=True)

        assert response.status_code == 200, url
        assert [value for value in private_values if value in response.text] == [], url


@pytest.mark.parametrize("query", ["profile=P2_decreasing", "placement_date__year=2026"])
def test_list_cannot_be_filtered_by_a_hidden_field(admin_client, query):
    assert admin_client.get(f"/admin/predictions/prediction/?{query}").status_code == 400


@pytest.mark.parametrize(
    "url",
    [
        "/admin/predictions/prediction/?status__exact=ready",
        "/admin/predictions/prediction/?requested_at__gte=2020-01-01T00:00Z",
        "/admin/privacy/feedback/?rating=4&q=calm",
        "/admin/study/studyparticipation/?user__profile__country__exact=DE",
    ],
)
def test_list_can_be_filtered_by_its_declared_filters(
    admin_client, user_client, placement_date, url
):
    share_all_data(user_client, placement_date)

    assert admin_client.get(url).context["cl"].result_count == 1


def test_feedback_is_shown_as_text(admin_client, user_client):
    post_consent(user_client, "feedback")
    post_feedback(user_client, text="<b>Calm</b>")

    assert "&lt;b&gt;Calm&lt;/b&gt;" in admin_client.get("/admin/privacy/feedback/").text


def test_operator_can_file_a_deletion_request(admin_client, user, user_client):
    admin_client.post(ADD_DELETION_REQUEST_URL, {"email": user.email.upper()})

    assert DeletionRequest.objects.get().user_id == user.id
    assert user_client.get("/me").status_code == 401


@pytest.mark.parametrize("email", ["nobody@example.org", "operator@example.org"])
def test_deletion_request_requires_an_app_account(admin_client, email):
    response = admin_client.post(ADD_DELETION_REQUEST_URL, {"email": email})

    assert "No app account has this email address." in response.text

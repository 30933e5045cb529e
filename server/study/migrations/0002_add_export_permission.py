from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("study", "0001_initial"),
    ]

    operations = [
        migrations.AlterModelOptions(
            name="studyparticipation",
            options={"permissions": (("export_study", "Can download the study export"),)},
        ),
    ]

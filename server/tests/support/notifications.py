from tests.support.concurrency import run_concurrently


def list_inbox(user):
    return user.get("/notifications").json["items"]


def run_in_two_workers(app, operation):
    def run_operation():
        with app.app_context():
            operation()

    run_concurrently([run_operation, run_operation])
